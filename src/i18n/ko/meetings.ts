import type { meetings as english } from '../en/meetings';

export const meetings: typeof english = {
  segments: { meetings: '회의', images: '이미지' },
  untitled: '제목 없는 회의',
  titleLabel: '제목',
  thisWeek: '이번 주',
  earlier: '지난 회의',
  empty: {
    title: '아직 녹음한 회의가 없어요',
    message: '회의를 녹음하면 요약, 결정 사항, 할 일까지 정리해 드려요.',
  },
  duration: {
    seconds: '{{seconds}}초',
    minutes: '{{minutes}}분',
    hours: '{{hours}}시간',
    hoursMinutes: '{{hours}}시간 {{minutes}}분',
  },
  record: {
    title: '회의 녹음하기',
    subtitle: '화면을 꺼도 계속 녹음돼요',
    returnLabel: '녹음 화면으로 돌아가기',
  },
  recorder: {
    title: '회의',
    titlePlaceholder: '제목 입력 (선택)',
    phases: { idle: '녹음 전', recording: '녹음 중', paused: '일시정지됨' },
    start: '녹음 시작',
    pause: '일시정지',
    resume: '계속 녹음',
    stop: '끝내기',
    hints: {
      idle: '녹음 전에 참석자에게 알려 주세요.',
      recording: '화면을 잠그거나 다른 앱을 써도 괜찮아요.',
      paused: '녹음을 끝내면 회의록을 만들어 드려요.',
    },
    limit: '최대 {{hours}}시간까지 녹음할 수 있어요.',
    foregroundOnly: {
      title: '도란을 열어 두세요.',
      message: '화면은 켜 둘게요. 알림을 허용하면 앱을 나가도 녹음할 수 있어요.',
    },
    errors: {
      'microphone-denied': {
        title: '마이크가 꺼져 있어요.',
        message: '설정에서 마이크를 허용해 주세요.',
      },
      'save-failed': {
        title: '저장을 마치지 못했어요.',
        message: '녹음은 그대로 있어요. 끝내기를 다시 눌러 주세요.',
      },
      'storage-full': {
        title: '저장 공간이 부족해요.',
        message: '공간을 비운 뒤 녹음해 주세요. 이미 녹음한 내용은 그대로 있어요.',
      },
      interrupted: {
        title: '녹음이 중단됐어요.',
        message: '그때까지 녹음한 내용은 그대로 있어요.',
      },
      failed: {
        title: '녹음하지 못했어요.',
        message: '통화 중이거나 다른 앱이 마이크를 쓰고 있는지 확인해 주세요.',
      },
    },
    discard: {
      label: '녹음 버리기',
      title: '이 녹음을 버릴까요?',
      message: '녹음 파일이 삭제되고 회의록도 만들지 않아요.',
    },
  },
  stages: {
    recording: {
      label: '녹음 중',
      title: '아직 녹음 중이에요',
      message: '녹음이 끝나면 회의록을 만들어 드려요.',
    },
    waiting: {
      label: '대기 중',
      title: '업로드를 기다리고 있어요',
      message: '녹음한 휴대폰에 잘 보관돼 있어요. 인터넷에 연결되면 올릴게요.',
    },
    uploading: {
      label: '업로드 중',
      title: '녹음을 올리고 있어요',
      message: '다 올릴 때까지 이 휴대폰에 보관해요.',
    },
    'upload-failed': {
      label: '업로드 실패',
      title: '녹음을 올리지 못했어요',
      message: '녹음은 이 휴대폰에 그대로 있어요. 연결을 확인하고 다시 시도해 주세요.',
    },
    processing: {
      label: '정리 중',
      title: '회의록을 만들고 있어요',
      message: '몇 분 걸릴 수 있어요. 앱을 닫아도 괜찮아요.',
    },
    failed: { label: '실패', title: '회의록을 만들지 못했어요' },
    'no-speech': {
      label: '음성 없음',
      title: '말소리를 찾지 못했어요',
      message:
        '녹음에 목소리가 담기지 않았어요. 다음에는 휴대폰을 말하는 사람 가까이에 놓아 주세요.',
    },
    ready: { label: '완료' },
  },
  errors: {
    audio: '녹음 파일을 읽지 못했어요. 잠시 뒤 다시 시도해 주세요.',
    transcription:
      '일부 구간을 받아 적지 못했어요. 녹음은 그대로 있고, 다시 시도하면 이어서 진행해요.',
    summary: '대화는 다 받아 적었지만 요약하지 못했어요. 녹음은 그대로 있어요.',
    'daily-limit':
      '오늘 만들 수 있는 회의록을 다 만들었어요. 녹음은 그대로 있으니 내일 다시 시도해 주세요.',
    interrupted: '정리하던 중에 멈췄어요. 녹음은 그대로 있고, 다시 시도하면 이어서 진행해요.',
  },
  retryFailed: '연결하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  tabs: {
    summary: {
      label: '요약',
      emptyTitle: '요약이 없어요',
      emptyMessage: '요약할 만큼 대화가 길지 않았어요.',
    },
    keyPoints: {
      label: '핵심 내용',
      emptyTitle: '핵심 내용이 없어요',
      emptyMessage: '따로 추릴 내용이 없었어요. 녹취록에서 전체를 볼 수 있어요.',
    },
    decisions: {
      label: '결정 사항',
      emptyTitle: '결정 사항이 없어요',
      emptyMessage: '이 회의에서는 정해진 게 없어요.',
    },
    todos: {
      label: '할 일',
      emptyTitle: '할 일이 없어요',
      emptyMessage: '이 회의에서 새로 맡은 일은 없어요.',
    },
    transcript: {
      label: '녹취록',
      emptyTitle: '녹취록이 없어요',
      emptyMessage: '녹음에서 받아 적은 말이 없어요.',
    },
  },
  todo: { add: '할 일로 추가', added: '할 일에 추가됨', due: '{{day}}까지' },
  share: {
    label: '공유',
    notes: '회의록 공유',
    withTranscript: '녹취록과 함께 공유',
    failed: '공유하지 못했어요. 다시 시도해 주세요.',
    transcriptUnavailable: '녹취록을 불러오지 못했어요. 연결을 확인해 주세요.',
  },
  more: '더 보기',
  rename: { label: '제목 바꾸기', done: '제목을 바꿨어요' },
  delete: {
    title: '이 회의를 삭제할까요?',
    message: '녹음과 회의록, 녹취록이 모두 지워지고 되돌릴 수 없어요. 추가한 할 일은 남아요.',
    done: '회의를 삭제했어요',
  },
};
