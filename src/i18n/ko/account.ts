import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: {
    tagline: '말만 하세요. 일기도 일정도\n할 일도 알아서 적어 드려요.',
    action: '로그인 또는 회원가입',
    retry: '다시 시도',
    inProgress: '로그인하고 있어요…',
    unreachable: {
      title: '도란에 연결할 수 없어요.',
      message: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    },
    refused: { title: '로그인하지 못했어요.', message: '다시 시도해 주세요.' },
    example: {
      utterance: '금요일 저녁 7시에 지수랑 저녁 약속',
      overline: '일정 추가',
      title: '지수랑 저녁 약속',
      time: '금요일 오후 7:00',
    },
  },
  profileUnavailable: {
    title: '계정을 불러오지 못했어요',
    error: '기록은 그대로 있어요. 다시 시도하거나 로그아웃한 뒤 다시 로그인해 주세요.',
    uncached: '처음 한 번은 인터넷 연결이 필요해요. 그다음부터는 오프라인에서도 열려요.',
  },
  onboarding: {
    progress: '{{stepCount}}단계 중 {{step}}단계',
    continue: '다음',
    finish: '대화 시작하기',
    signOutMessage: '다음에 로그인해서 설정을 마칠 수 있어요.',
    region: { title: '만나서 반가워요', subtitle: '먼저 언어와 시간대를 확인해 주세요.' },
    names: { title: '이름을 정해 볼까요?', subtitle: '이름은 나중에 언제든 바꿀 수 있어요.' },
    permissions: {
      title: '거의 다 됐어요',
      subtitle: '두 가지를 허용하면 더 편하게 쓸 수 있어요.',
    },
    timeZoneHint: '일정과 알림을 이 시간대에 맞춰 드려요.',
  },
  names: {
    assistantName: '비서 이름',
    userCallName: '뭐라고 불러 드릴까요?',
    userCallNamePlaceholder: '이름이나 별명',
    unnamedAssistant: '비서',
    suggestions: ['보미', '하루', '노바', '솔'],
    greeting:
      '{{userCallName, honorific}}, 반가워요. 저는 {{assistantName, copula}}. 오늘 있었던 일을 언제든 들려주세요.',
    anonymousGreeting:
      '반가워요. 저는 {{assistantName, copula}}. 오늘 있었던 일을 언제든 들려주세요.',
  },
  permissions: {
    allowed: '허용됨',
    microphone: {
      title: '마이크',
      purpose: '입력할 필요 없이 말하면 돼요. 마이크 버튼을 누를 때만 들어요.',
      denied: '마이크가 꺼져 있어요. 글로 입력할 수 있고, 나중에 켜도 돼요.',
      action: '마이크 허용',
    },
    notifications: {
      title: '알림',
      purpose: '앱을 닫아 두어도 정한 시간에 알려 드려요.',
      denied: '알림이 꺼져 있어요. 저장은 되지만 제시간에 울리지 않아요.',
      action: '알림 허용',
    },
  },
  timeZone: {
    search: '도시나 나라로 검색',
    noMatch: '찾는 곳이 없어요. 가까운 큰 도시로 검색해 보세요.',
    useDevice: '휴대폰에 맞추기 ({{city}})',
  },
};
