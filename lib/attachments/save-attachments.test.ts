import { deleteRow } from '@/dev/testing/factories';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { attachmentFiles, attachments } from '@/lib/db/schema/attachments';
import { clients } from '@/lib/db/schema/clients';

import { attachmentCleanupJob } from './local-files';
import { listAttachments } from './queries';
import { saveWithAttachments } from './save-attachments';

let workspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

const insertClient = (writer) => writer.insertRow(clients, { name: 'Ana' });

async function saveImages(addedImages, saveOwner = insertClient) {
  const owner = await saveWithAttachments(
    workspace,
    { ownerType: 'client', addedImages },
    saveOwner,
  );
  return listAttachments(workspace.store.db, owner.id);
}

const createImage = () => workspace.ports.imagePicker.createImage();

test('stores images in the order of their selection', async () => {
  const images = [createImage(), createImage(), createImage()];

  const rows = await saveImages(images);

  const storedUris = rows.map((row) => workspace.ports.imageFiles.getUri(row.local_path));
  expect(storedUris).toEqual(images.map((image) => image.uri));
});

test('stores a relative path', async () => {
  const [row] = await saveImages([createImage()]);

  expect(row.local_path).toBe(`attachments/${workspace.store.userId}/${row.attachment_id}.jpg`);
});

test('leaves no file when the owner cannot be saved', async () => {
  const saving = saveImages([createImage()], () => Promise.reject(new Error('Refused')));

  await expect(saving).rejects.toThrow('Refused');
  expect(workspace.ports.imageFiles.listPaths()).toEqual([]);
});

test('deleting an attachment that was never uploaded leaves no file and no row', async () => {
  const [row] = await saveImages([createImage()]);

  await deleteRow(workspace.store, attachments, row.attachment_id);
  await attachmentCleanupJob.run(workspace);

  expect(workspace.ports.imageFiles.listPaths()).toEqual([]);
  expect(await workspace.store.db.select().from(attachmentFiles)).toEqual([]);
});

test('sign-out deletes only this user’s files', async () => {
  await saveImages([createImage()]);
  workspace.ports.imageFiles.writeBytes('attachments/other-user/a.jpg', new Uint8Array([1]));

  await attachmentCleanupJob.clear(workspace);

  expect(workspace.ports.imageFiles.listPaths()).toEqual(['attachments/other-user/a.jpg']);
});
