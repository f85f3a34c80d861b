export const privacy = {
  appLock: {
    label: 'App lock',
    prompt: 'Confirm it’s you',
    lockedTitle: 'Doran is locked',
    lockedMessage: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    unavailableTitle: 'Set a screen lock first',
    unavailableMessage:
      'App lock uses your phone’s passcode or biometrics. Set one up in your phone’s settings, then try again.',
  },
  export: {
    label: 'Export my data',
    message: 'Save a copy or send it to another app. Photos, images and audio aren’t included.',
    formats: { json: 'All records', markdown: 'Diary only' },
    inProgress: 'Preparing your export',
    offline: 'You’re offline. Connect to export.',
    failed: 'Couldn’t export your data. Try again.',
    diaryTitle: '{{userCallName}}’s diary',
  },
};
