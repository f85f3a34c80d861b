import type { FileInfo, FileStore, UploadOptions } from '@/services/files/file-store';

const FILE_SIZE_BYTES = 1_000;

/** Tracks which paths exist. Every file is 1,000 bytes and every transfer succeeds. */
export class InMemoryFileStore implements FileStore {
  readonly paths: Set<string>;
  readonly uploadedPaths: string[] = [];

  constructor(paths: string[] = []) {
    this.paths = new Set(paths);
  }

  async getFileInfo(path: string): Promise<FileInfo | null> {
    return this.paths.has(path) ? { uri: `file:///${path}`, sizeBytes: FILE_SIZE_BYTES } : null;
  }

  async moveFile(_sourceUri: string, path: string): Promise<void> {
    this.paths.add(path);
  }

  async deleteFile(path: string): Promise<void> {
    this.paths.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const path of this.paths) {
      if (path.startsWith(directoryPath)) this.paths.delete(path);
    }
  }

  async uploadFile(path: string, { onProgress }: UploadOptions): Promise<void> {
    this.uploadedPaths.push(path);
    onProgress?.(1);
  }

  async downloadFile(_url: string, path: string): Promise<void> {
    this.paths.add(path);
  }
}
