export interface PhotoLibrary {
  /** Adds the local file at `uri`, asking for permission if needed. Rejects if the write fails. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}
