import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offlineTitle: '오프라인 상태예요.',
  showingCache: '저장된 내용을 보여 드려요.',
  pendingCount_one: '변경 사항 {{count}}건은 연결되면 반영돼요.',
  pendingCount_other: '변경 사항 {{count}}건은 연결되면 반영돼요.',
  unreachableTitle: '연결이 불안정해요.',
  refusedCount_one: '변경 사항 {{count}}건을 반영하지 못했어요',
  refusedCount_other: '변경 사항 {{count}}건을 반영하지 못했어요',
  discard: {
    title: '반영하지 못한 변경 사항을 버릴까요?',
    message: '이 휴대폰에만 있는 내용이라 되돌릴 수 없어요.',
  },
  storageError: {
    title: '휴대폰에 저장할 수 없어요.',
    message: '변경 사항이 반영될 때까지 앱을 열어 두세요.',
  },
  incompleteList: { uncached: '나머지는 연결되면 볼 수 있어요', error: '더 불러오지 못했어요' },
  deleted: { title: '삭제된 항목이에요', message: '이 휴대폰이나 다른 기기에서 삭제됐어요.' },
  uncached: {
    title: '오프라인에서는 볼 수 없어요',
    message: '아직 휴대폰에 저장되지 않은 내용이에요. 연결되면 바로 불러올게요.',
  },
  error: { title: '불러오지 못했어요', message: '연결을 확인하고 다시 시도해 주세요.' },
};
