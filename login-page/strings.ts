import { MIN_PASSWORD_LENGTH } from './login-errors';

const en = {
  labels: {
    appName: 'Doran',
    signInTab: 'Sign in',
    createAccountTab: 'Create account',
    email: 'Email',
    password: 'Password',
    newPasswordPlaceholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
    showPassword: 'Show',
    hidePassword: 'Hide',
    forgotPassword: 'Forgot your password?',
    backToSignIn: 'Back to sign in',
  },
  views: {
    signIn: {
      title: 'Sign in to Doran',
      subtitle: 'Pick up where you left off.',
      action: 'Sign in',
    },
    createAccount: {
      title: 'Create your account',
      subtitle: 'One place for your diary and plans.',
      action: 'Create account',
    },
    resetPassword: {
      title: 'Reset your password',
      subtitle: 'We’ll email you a link to choose a new one.',
      action: 'Send reset link',
    },
    resetEmailSent: {
      title: 'Check your email',
      subtitle: 'If that address has an account, a reset link is on its way.',
      action: 'Back to sign in',
    },
    signedIn: {
      title: 'You’re signed in',
      subtitle: 'Taking you back to the app…',
      action: 'Open Doran',
    },
  },
  errors: {
    invalidEmail: 'Enter a valid email address.',
    emailInUse: 'This email already has an account. Sign in instead.',
    missingPassword: 'Enter your password.',
    weakPassword: `Choose a stronger password, with at least ${MIN_PASSWORD_LENGTH} characters.`,
    wrongCredentials: 'That email and password don’t match.',
    accountDisabled: 'This account has been disabled.',
    tooManyAttempts: 'Too many attempts. Try again in a few minutes.',
    unavailable: 'Can’t reach Doran. Check your connection and try again.',
  },
};

const ko: typeof en = {
  labels: {
    appName: '도란',
    signInTab: '로그인',
    createAccountTab: '회원가입',
    email: '이메일',
    password: '비밀번호',
    newPasswordPlaceholder: `${MIN_PASSWORD_LENGTH}자 이상`,
    showPassword: '보기',
    hidePassword: '숨기기',
    forgotPassword: '비밀번호를 잊으셨나요?',
    backToSignIn: '로그인으로 돌아가기',
  },
  views: {
    signIn: {
      title: '도란에 로그인',
      subtitle: '하던 이야기를 이어 가요.',
      action: '로그인',
    },
    createAccount: {
      title: '도란 시작하기',
      subtitle: '일기와 일정, 할 일을 한곳에 모아요.',
      action: '가입하기',
    },
    resetPassword: {
      title: '비밀번호 재설정',
      subtitle: '새 비밀번호를 정할 링크를 메일로 보내 드려요.',
      action: '재설정 링크 받기',
    },
    resetEmailSent: {
      title: '메일함을 확인해 주세요',
      subtitle: '가입된 주소라면 재설정 링크가 곧 도착해요.',
      action: '로그인으로 돌아가기',
    },
    signedIn: { title: '로그인했어요', subtitle: '앱으로 돌아가고 있어요…', action: '도란 열기' },
  },
  errors: {
    invalidEmail: '이메일 주소를 정확히 입력해 주세요.',
    emailInUse: '이미 가입된 이메일이에요. 로그인해 주세요.',
    missingPassword: '비밀번호를 입력해 주세요.',
    weakPassword: `${MIN_PASSWORD_LENGTH}자 이상의 더 안전한 비밀번호를 정해 주세요.`,
    wrongCredentials: '이메일이나 비밀번호가 맞지 않아요.',
    accountDisabled: '사용이 중지된 계정이에요.',
    tooManyAttempts: '너무 여러 번 시도했어요. 잠시 뒤에 다시 해 주세요.',
    unavailable: '도란에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
};

export const strings = document.documentElement.lang === 'ko' ? ko : en;
