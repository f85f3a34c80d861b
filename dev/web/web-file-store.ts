import type { FileStore } from '@/services/files/file-store';

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`Request returned status ${response.status}`);
  return response.blob();
}

/** A `FileStore` on the browser's Cache Storage, which survives a reload. */
export function createWebFileStore(cacheName: string): FileStore {
  async function readBlob(path: string): Promise<Blob | undefined> {
    const response = await caches.match(`/${path}`, { cacheName });
    return response?.blob();
  }

  async function copyFromUrl(url: string, path: string): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(`/${path}`, new Response(await fetchBlob(url)));
  }

  return {
    moveFile: copyFromUrl,
    downloadFile: copyFromUrl,
    async getFileInfo(path) {
      const blob = await readBlob(path);
      return blob ? { uri: URL.createObjectURL(blob), sizeBytes: blob.size } : null;
    },
    async deleteFile(path) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${path}`);
    },
    async deleteDirectory(path) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        if (new URL(request.url).pathname.startsWith(`/${path}`)) await cache.delete(request);
      }
    },
    async uploadFile(path, { url, contentType, signal, onProgress }) {
      const body = await readBlob(path);
      await fetchBlob(url, {
        method: 'PUT',
        headers: { 'Content-Type': contentType },
        body,
        signal,
      });
      onProgress?.(1);
    },
  };
}
