import { Directory, File } from 'expo-file-system';

import type { FileStore } from './file-store';

export function createExpoFileStore(rootDirectory: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function moveFile(sourceUri: string, path: string): Promise<void> {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  }

  return {
    moveFile,
    async getFileInfo(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? { uri: file.uri, sizeBytes: file.size } : null;
    },
    async deleteFile(path) {
      const file = new File(rootDirectory, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (directory.exists) directory.delete();
    },
    async uploadFile(path, { url, contentType, signal, onProgress }) {
      const { status } = await new File(rootDirectory, path).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': contentType },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      });
      if (status < 200 || status >= 300)
        throw new Error(`Upload of ${path} returned status ${status}`);
    },
    async downloadFile(url, path) {
      // Android leaves a truncated file at the destination when a download fails.
      const partialFile = await File.downloadFileAsync(url, prepareDestination(`${path}.partial`), {
        idempotent: true,
      });
      await moveFile(partialFile.uri, path);
    },
  };
}
