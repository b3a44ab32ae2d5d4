import axios from 'axios';

export interface TestDrive {
  /** Each fault, which server/dev/google/drive_faults.py defines, fails one upload or download. */
  queueFaults(...faults: string[]): Promise<void>;
  listFileIds(mimeType?: string): Promise<string[]>;
}

/** Inspects the development server's Drive, where a user's id is their access token. */
export function openTestDrive(serverUrl: string, userId: string): TestDrive {
  const client = axios.create({
    baseURL: `${serverUrl}/dev/google`,
    headers: { Authorization: `Bearer ${userId}` },
  });
  return {
    queueFaults: (...faults) => client.put('/drive-faults', { faults }),
    async listFileIds(mimeType = 'image/jpeg') {
      const { data } = await client.get<{ files: { id: string; mimeType: string }[] }>(
        '/drive/v3/files',
      );
      return data.files.filter((file) => file.mimeType === mimeType).map((file) => file.id);
    },
  };
}
