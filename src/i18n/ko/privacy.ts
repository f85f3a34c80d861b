import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  appLock: {
    label: '앱 잠금',
    prompt: '본인 확인이 필요해요',
    lockedTitle: '도란이 잠겨 있어요',
    lockedMessage: '얼굴, 지문 또는 암호로 잠금을 풀어 주세요.',
    unlock: '잠금 해제',
    unavailableTitle: '화면 잠금을 먼저 설정해 주세요',
    unavailableMessage:
      '앱 잠금은 휴대폰의 암호나 생체 인식을 사용해요. 휴대폰 설정에서 화면 잠금을 켠 뒤 다시 시도해 주세요.',
  },
  export: {
    label: '내 데이터 내보내기',
    message:
      '파일로 저장하거나 다른 앱으로 보낼 수 있어요. 사진, 이미지, 녹음 파일은 포함되지 않아요.',
    formats: { json: '모든 기록', markdown: '일기만' },
    inProgress: '내보낼 파일을 만들고 있어요',
    offline: '오프라인 상태예요. 연결되면 내보낼 수 있어요.',
    failed: '내보내지 못했어요. 다시 시도해 주세요.',
    diaryTitle: '{{userCallName}}의 일기',
  },
};
