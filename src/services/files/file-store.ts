export interface FileInfo {
  /** Valid for this launch only: iOS moves the app's directories on an update. Persist the path. */
  uri: string;
  sizeBytes: number;
}

export interface UploadOptions {
  url: string;
  contentType: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Files on the device, addressed by paths relative to one root directory. */
export interface FileStore {
  /** Null if the file does not exist. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Moves the file at `sourceUri` to `path`, creating directories and replacing any file there. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** `path` ends with a slash. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** PUTs the file. Rejects unless the response is 2xx. */
  uploadFile(path: string, options: UploadOptions): Promise<void>;
  /** Rejects, and writes nothing to `path`, unless the whole of a 2xx response arrives. */
  downloadFile(url: string, path: string): Promise<void>;
}
