import { S3mini } from 's3mini';

import { type MediaStore, SIGNED_URL_LIFETIME_SEC } from './media-store';

const REQUEST_TIMEOUT_MS = 30_000;

export interface S3Config {
  /** The bucket's URL, in path or virtual-hosted style. Phones must be able to reach it. */
  endpoint: string;
  region?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A `MediaStore` on any server that implements the S3 protocol. */
export function createS3MediaStore(config: S3Config): MediaStore {
  const client = new S3mini({ ...config, requestAbortTimeout: REQUEST_TIMEOUT_MS });

  return {
    async put(key, bytes, contentType) {
      await client.putObject(key, bytes, contentType);
    },
    getUrl: (key) => client.getPresignedUrl('GET', key, SIGNED_URL_LIFETIME_SEC),
    createUploadUrl(key, { contentType, sizeBytes }) {
      const signedHeaders = { 'Content-Type': contentType, 'Content-Length': String(sizeBytes) };
      return client.getPresignedUrl('PUT', key, SIGNED_URL_LIFETIME_SEC, {}, signedHeaders);
    },
    async delete(key) {
      await client.deleteObject(key);
    },
    async deleteByPrefix(prefix) {
      const objects = await client.listObjects('/', prefix);
      if (!objects) throw new Error(`Bucket ${config.endpoint} does not exist`);
      const results = await client.deleteObjects(objects.map(({ Key }) => Key));
      const failureCount = results.filter((isDeleted) => !isDeleted).length;
      if (failureCount > 0)
        throw new Error(`${failureCount} objects under ${prefix} were not deleted`);
    },
  };
}
