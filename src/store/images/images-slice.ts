import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ImageFailure = 'offline' | 'failed' | 'refused' | 'limitReached';

/** A `generateImage` call that has produced no image so far. */
export interface ImageRequest {
  imageId: string;
  prompt: string;
  status: 'generating' | ImageFailure;
}

interface ImagesState {
  /** Newest first. Not persisted: an image that finishes after the app closes arrives as a record. */
  requests: ImageRequest[];
  /** The studio reports only this request's failure. Earlier failures stay on their Chat cards. */
  latestImageId: string | null;
}

const initialState: ImagesState = { requests: [], latestImageId: null };

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    imageRequestChanged(state, { payload: request }: PayloadAction<ImageRequest>) {
      const otherRequests = state.requests.filter(({ imageId }) => imageId !== request.imageId);
      state.requests = [request, ...otherRequests];
      state.latestImageId = request.imageId;
    },
    imageRequestRemoved(state, { payload: imageId }: PayloadAction<string>) {
      state.requests = state.requests.filter((request) => request.imageId !== imageId);
    },
  },
  selectors: {
    selectImageRequests: (state) => state.requests,
    selectLatestImageRequest: (state) =>
      state.requests.find(({ imageId }) => imageId === state.latestImageId) ?? null,
    selectImageRequestStatus: (state, imageId: string) =>
      state.requests.find((request) => request.imageId === imageId)?.status ?? null,
  },
});

export const { imageRequestChanged, imageRequestRemoved } = imagesSlice.actions;
export const { selectImageRequests, selectLatestImageRequest, selectImageRequestStatus } =
  imagesSlice.selectors;
