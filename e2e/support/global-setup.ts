import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/dev/scripts/server-environment';
import { startTestServer } from '@/dev/testing/test-server';

export default async function startServer() {
  const previewDirectory = path.join(PROJECT_DIRECTORY, 'dev', 'dist');
  const server = await startTestServer(['--preview-directory', previewDirectory]);
  process.env.TEST_SERVER_URL = server.url;
  return server.stop;
}
