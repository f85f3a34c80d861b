import { File, Paths } from 'expo-file-system';

import { createExpoFileStore } from './expo-file-store';

const PATH = 'users/user-1/photos/a.jpg';
const UPLOAD_OPTIONS = {
  url: 'signed-url',
  contentType: 'image/jpeg',
  signal: new AbortController().signal,
};

const fileStore = createExpoFileStore(Paths.document);

async function storeFile(content: string): Promise<void> {
  const sourceFile = new File(Paths.cache, 'source.jpg');
  sourceFile.write(content);
  await fileStore.moveFile(sourceFile.uri, PATH);
}

function mockUploadStatus(status: number): jest.SpyInstance {
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body: '', headers: {} });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('users/');
});

it('moves a file into directories that do not exist yet', async () => {
  await storeFile('photo');

  expect(await fileStore.getFileInfo(PATH)).toMatchObject({ sizeBytes: 5 });
});

it('deletes a directory with its files', async () => {
  await storeFile('photo');

  await fileStore.deleteDirectory('users/user-1/');

  expect(await fileStore.getFileInfo(PATH)).toBeNull();
});

it('accepts the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile(PATH)).resolves.toBeUndefined();
});

it('uploads with PUT and the signed content type', async () => {
  const upload = mockUploadStatus(200);

  await fileStore.uploadFile(PATH, UPLOAD_OPTIONS);

  expect(upload.mock.calls).toMatchObject([
    ['signed-url', { httpMethod: 'PUT', headers: { 'Content-Type': 'image/jpeg' } }],
  ]);
});

it('rejects an upload that the server refuses', async () => {
  mockUploadStatus(403);

  await expect(fileStore.uploadFile(PATH, UPLOAD_OPTIONS)).rejects.toThrow('status 403');
});

it('stores a download at its path', async () => {
  await fileStore.downloadFile('signed-url', PATH);

  expect(await fileStore.getFileInfo(PATH)).not.toBeNull();
});

it('leaves no file at the path of an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    new File(destination.uri).write('truncated');
    throw new Error('Connection reset');
  });

  await expect(fileStore.downloadFile('signed-url', PATH)).rejects.toThrow('Connection reset');
  expect(await fileStore.getFileInfo(PATH)).toBeNull();
});
