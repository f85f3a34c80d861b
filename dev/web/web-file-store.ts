import type { FileStore } from '@/services/files/file-store';

/** Lets `moveFile` remove a source file that belongs to either store. */
const deletersByUri = new Map<string, () => Promise<void>>();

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

  async function deleteFile(path: string): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.delete(`/${path}`);
  }

  return {
    deleteFile,
    downloadFile: copyFromUrl,
    async moveFile(sourceUri, path) {
      await copyFromUrl(sourceUri, path);
      await deletersByUri.get(sourceUri)?.();
    },
    async getFileInfo(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      deletersByUri.set(uri, () => deleteFile(path));
      return { uri, sizeBytes: blob.size };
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
