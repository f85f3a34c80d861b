import type { Sharing, TextFile } from '@/services/sharing/sharing';

async function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would pass to its share sheet. */
export const webSharing: Sharing = {
  shareText: (content) => downloadFile({ name: 'shared.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
};
