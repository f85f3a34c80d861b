import { TEST_NOW, TEST_USER_ID } from '@core/testing/builders';

import { selectRecord } from '../record-selectors';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';

import { deleteImage, requestImage, saveImageToLibrary } from './image-thunks';
import { selectImageRequestStatus } from './images-slice';

const IMAGE = {
  id: 'image-1',
  userId: TEST_USER_ID,
  prompt: 'A cat',
  imageKey: 'users/user-1/images/a.png',
  createdAt: TEST_NOW,
};

let call: jest.Mock;
let saveImage: jest.Mock;
let fileCache: InMemoryFileStore;
let testStore: TestStore;

function sendRequest(): Promise<boolean> {
  return testStore.store.dispatch(requestImage({ imageId: 'image-1', prompt: 'A cat' }));
}

function getRequestStatus(): string | null {
  return selectImageRequestStatus(testStore.store.getState(), 'image-1');
}

beforeEach(async () => {
  call = jest.fn().mockResolvedValue({ ok: true, data: { status: 'generated', image: IMAGE } });
  saveImage = jest.fn().mockResolvedValue('saved');
  fileCache = new InMemoryFileStore([IMAGE.imageKey]);
  testStore = await createTestStore({
    api: { call },
    files: new InMemoryFileStore(),
    fileCache,
    photoLibrary: { saveImage },
  });
});

afterEach(() => testStore.close());

describe('requestImage', () => {
  it('replaces the request with the image from the response', async () => {
    await sendRequest();

    expect(selectRecord(testStore.store.getState(), 'generatedImages', 'image-1')).toEqual(IMAGE);
    expect(getRequestStatus()).toBeNull();
  });

  it.each([
    ['refused', { ok: true, data: { status: 'refused' } }],
    ['limitReached', { ok: false, code: 'resource-exhausted' }],
    ['failed', { ok: false, code: 'unavailable' }],
  ])('reports the failure %s', async (expectedStatus, result) => {
    call.mockResolvedValue(result);

    await sendRequest();

    expect(getRequestStatus()).toBe(expectedStatus);
  });

  it('reports that the device is offline', async () => {
    testStore.setOnline(false);

    await sendRequest();

    expect(getRequestStatus()).toBe('offline');
  });

  it('ignores a repeat while the image is generating', async () => {
    await Promise.all([sendRequest(), sendRequest()]);

    expect(call).toHaveBeenCalledTimes(1);
  });
});

describe('saveImageToLibrary', () => {
  it('saves a cached image while offline', async () => {
    testStore.setOnline(false);

    await testStore.store.dispatch(saveImageToLibrary(IMAGE.imageKey));

    expect(saveImage).toHaveBeenCalledWith('file:///users/user-1/images/a.png');
  });

  it('fails when the image cannot be downloaded', async () => {
    testStore.setOnline(false);

    expect(await testStore.store.dispatch(saveImageToLibrary('users/user-1/images/b.png'))).toBe(
      'failed',
    );
  });

  it('fails when the library rejects the write', async () => {
    saveImage.mockRejectedValue(new Error('Disk full'));

    expect(await testStore.store.dispatch(saveImageToLibrary(IMAGE.imageKey))).toBe('failed');
  });
});

it('deletes the cached file with its image', async () => {
  await testStore.store.dispatch(deleteImage(IMAGE));

  expect([...fileCache.paths]).toEqual([]);
});
