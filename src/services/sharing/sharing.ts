export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The phone's share sheet. Both methods resolve whether or not the user picks a destination. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
