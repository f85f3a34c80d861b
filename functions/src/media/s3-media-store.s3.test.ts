import { defineMediaStoreContract } from '../../../dev/testing/media-store-contract';
import { type SeaweedServer, startSeaweedServer } from '../../../dev/testing/seaweedfs-server';

import { createS3MediaStore } from './s3-media-store';

let server: SeaweedServer;

beforeAll(async () => {
  server = await startSeaweedServer();
});

afterAll(() => server.close());

defineMediaStoreContract(() => createS3MediaStore(server.config));
