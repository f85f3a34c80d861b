import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  heading: '사진 · {{photoCount}}/{{maxCount}}',
  add: '사진 추가',
  adding: '사진 추가 중',
  photo: '사진 {{total}}장 중 {{position}}번째',
  position: '{{position}} / {{total}}',
  remove: '{{position}}번째 사진 빼기',
  queued: '업로드 대기 중',
  missing: '불러올 수 없어요',
  uncached: '연결되면 보여 드려요',
  limitReached: {
    title: '사진은 {{maxCount}}장까지 넣을 수 있어요.',
    message: '더 넣으려면 한 장을 빼 주세요.',
  },
  unreadable: {
    title_one: '사진 {{count}}장을 넣지 못했어요.',
    title_other: '사진 {{count}}장을 넣지 못했어요.',
    message: '파일이 손상됐거나 저장 공간이 부족할 수 있어요.',
  },
};
