import type { images as english } from '../en/images';

export const images: typeof english = {
  title: '이미지',
  promptLabel: '어떤 이미지를 만들까요?',
  generate: '만들기',
  generating: '만드는 중…',
  remaining: '{{limit}}장 중 {{remainingCount}}장 남음',
  open: '이미지 열기: {{prompt}}',
  absent: '삭제됐거나 완성되지 않은 이미지예요.',
  empty: {
    title: '무엇이든 그려 보세요',
    message: '장면을 설명하면 그려 드려요. 하루에 {{limit}}장까지 만들 수 있어요.',
    action: '예시 넣어 보기',
    examplePrompt: '해 뜨는 새벽의 고요한 산, 부드러운 파스텔 톤',
  },
  failures: {
    offline: { title: '오프라인 상태예요.', message: '연결되면 다시 시도해 주세요.' },
    failed: { title: '이미지를 만들지 못했어요.', message: '오늘 횟수는 차감되지 않았어요.' },
    refused: {
      title: '이 내용은 그릴 수 없어요.',
      message: '다르게 설명해 주세요. 횟수는 그대로예요.',
    },
    limitReached: {
      title: '오늘 만들 수 있는 이미지를 다 만들었어요.',
      message: '자정이 지나면 다시 만들 수 있어요.',
    },
  },
  save: {
    action: '앨범에 저장',
    saving: '저장 중…',
    saved: '앨범에 저장했어요',
    failed: '이미지를 저장하지 못했어요. 다시 시도해 주세요.',
    deniedTitle: '사진 접근을 허용해 주세요',
    deniedMessage:
      '이미지를 저장하지 못했어요. 설정에서 도란의 사진 추가를 허용한 뒤 다시 시도해 주세요.',
  },
  delete: {
    title: '이미지를 삭제할까요?',
    message: '삭제하면 되돌릴 수 없어요. 앨범에 저장한 이미지는 그대로 남아요.',
    done: '이미지를 삭제했어요',
  },
};
