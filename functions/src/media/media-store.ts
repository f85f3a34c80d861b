export interface UploadConstraints {
  contentType: string;
  sizeBytes: number;
}

/** Object storage for diary photos, generated images and meeting audio. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** A short-lived signed URL that supports range requests. A missing key answers 404. */
  getUrl(key: string): Promise<string>;
  /** A short-lived signed URL that accepts a PUT of exactly this size and type. */
  createUploadUrl(key: string, constraints: UploadConstraints): Promise<string>;
  delete(key: string): Promise<void>;
  /** `prefix` ends with a slash. */
  deleteByPrefix(prefix: string): Promise<void>;
}

/** A transfer must start within this time; it may finish later. */
export const SIGNED_URL_LIFETIME_SEC = 15 * 60;
