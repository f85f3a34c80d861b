export interface PhotoPicker {
  /** Opens the system's picker, which needs no permission. Some Android pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Writes a resized JPEG without metadata and returns its temporary URI. Rejects if `uri` is unreadable. */
  encodePhoto(uri: string): Promise<string>;
}
