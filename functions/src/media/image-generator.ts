export interface ImageFile {
  bytes: Uint8Array;
  /** Both the file extension and the MIME subtype. */
  format: 'png' | 'jpeg' | 'webp';
}

export type GenerationResult =
  { ok: true; file: ImageFile } | { ok: false; reason: 'refused' | 'unavailable' };

export interface ImageGenerator {
  generateImage(prompt: string): Promise<GenerationResult>;
}
