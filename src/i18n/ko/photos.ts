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
  limitReached: '사진은 {{maxCount}}장까지 넣을 수 있어요. 더 넣으려면 한 장을 빼 주세요.',
  unreadable: '넣지 못한 사진이 있어요. 파일이 손상됐거나 저장 공간이 부족할 수 있어요.',
  pickFailed: '선택한 사진을 열지 못했어요. 한 장씩 추가해 보세요.',
};
