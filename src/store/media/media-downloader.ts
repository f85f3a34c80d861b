import type { Services } from '@/services/services';
import { MAX_MEDIA_URL_BATCH_SIZE } from '@core/api/media';

const BATCH_WINDOW_MS = 20;

interface UrlBatch {
  keys: string[];
  urls: Promise<string[]>;
}

/** Downloads media into `services.fileCache`, with one `getMediaUrls` call for a screenful. */
export class MediaDownloader {
  private readonly downloadsByKey = new Map<string, Promise<void>>();
  private openBatch: UrlBatch | null = null;

  constructor(private readonly services: Services) {}

  /** Concurrent calls for one key share a download. */
  download(key: string): Promise<void> {
    const download =
      this.downloadsByKey.get(key) ??
      this.requestUrl(key)
        .then((url) => this.services.fileCache.downloadFile(url, key))
        .finally(() => this.downloadsByKey.delete(key));
    this.downloadsByKey.set(key, download);
    return download;
  }

  private async requestUrl(key: string): Promise<string> {
    if (!this.openBatch || this.openBatch.keys.length === MAX_MEDIA_URL_BATCH_SIZE) {
      const keys: string[] = [];
      this.openBatch = { keys, urls: this.sendBatch(keys) };
    }
    const index = this.openBatch.keys.push(key) - 1;
    const url = (await this.openBatch.urls)[index];
    if (!url) throw new Error(`getMediaUrls returned no URL for key ${key}`);
    return url;
  }

  /** `keys` keeps growing until the batch window ends. */
  private async sendBatch(keys: string[]): Promise<string[]> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    this.openBatch = null;
    const result = await this.services.api.call('getMediaUrls', { keys });
    return result.ok ? result.data.urls : [];
  }
}
