export const account = {
  signIn: {
    tagline: 'Just talk. Your diary, plans and\nto-dos write themselves.',
    action: 'Sign in or create an account',
    retry: 'Try again',
    inProgress: 'Signing you in…',
    unreachable: { title: 'Can’t reach Doran.', message: 'Check your connection and try again.' },
    refused: { title: 'Sign-in didn’t go through.', message: 'Please try again.' },
    example: {
      utterance: 'Dinner with Jisoo on Friday at seven',
      overline: 'Event created',
      title: 'Dinner with Jisoo',
      time: 'Friday · 7:00 PM',
    },
  },
  profileUnavailable: {
    title: 'Couldn’t open your account',
    error: 'Nothing is lost. Try again, or sign out and back in.',
    uncached: 'Connect once to load your account. After that, Doran opens offline too.',
  },
  onboarding: {
    progress: 'Step {{step}} of {{stepCount}}',
    continue: 'Continue',
    finish: 'Get started',
    signOutMessage: 'You can finish setting up the next time you sign in.',
    region: {
      title: 'Welcome to Doran',
      subtitle: 'First, your language and time zone.',
    },
    names: { title: 'Let’s get acquainted', subtitle: 'You can change both names later.' },
    permissions: {
      title: 'Two last things',
      subtitle: 'Doran works best with both.',
    },
    timeZoneHint: 'Your plans and reminders follow this clock.',
  },
  names: {
    assistantName: 'Your assistant’s name',
    userCallName: 'What should {{assistantName}} call you?',
    userCallNamePlaceholder: 'Your name or nickname',
    unnamedAssistant: 'your assistant',
    suggestions: ['Bomi', 'Haru', 'Nova', 'Sol'],
    greeting:
      'Hi {{userCallName}}, I’m {{assistantName}}. Tell me about your day whenever you like.',
    anonymousGreeting: 'Hi, I’m {{assistantName}}. Tell me about your day whenever you like.',
  },
  permissions: {
    allowed: 'Allowed',
    microphone: {
      title: 'Microphone',
      purpose: 'Talk instead of typing. Doran listens only when you press the mic.',
      denied: 'The microphone is off. You can still type, and turn it on later.',
      action: 'Allow microphone',
    },
    notifications: {
      title: 'Notifications',
      purpose: 'Get your reminders on time, even when the app is closed.',
      denied: 'Notifications are off. Reminders are saved, but won’t alert you.',
      action: 'Allow notifications',
    },
  },
  timeZone: {
    search: 'Search by city or country',
    noMatch: 'No match. Try the nearest large city.',
    useDevice: 'Match this phone ({{city}})',
  },
};
