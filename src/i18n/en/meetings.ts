export const meetings = {
  segments: { meetings: 'Meetings', images: 'Images' },
  untitled: 'Untitled meeting',
  titleLabel: 'Title',
  thisWeek: 'This week',
  earlier: 'Earlier',
  empty: {
    title: 'No meetings yet',
    message: 'Record one and get its summary, decisions, to-dos and transcript.',
  },
  duration: {
    seconds: '{{seconds}} sec',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursMinutes: '{{hours}} h {{minutes}} min',
  },
  record: {
    title: 'Record a meeting',
    subtitle: 'Keeps going with the screen off',
    returnLabel: 'Return to the recording',
  },
  recorder: {
    title: 'Meeting',
    titlePlaceholder: 'Add a title (optional)',
    phases: { idle: 'Not recording', recording: 'Recording', paused: 'Paused' },
    start: 'Start recording',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    hints: {
      idle: 'Let everyone know you’re recording.',
      recording: 'You can lock your phone or use other apps.',
      paused: 'Resume, or stop to get your notes.',
    },
    limit: 'Recording stops at {{hours}} hours.',
    foregroundOnly: {
      title: 'Keep Doran open.',
      message: 'The screen will stay on. Allow notifications to record in the background.',
    },
    errors: {
      'microphone-denied': {
        title: 'The microphone is off.',
        message: 'Allow it in Settings to record.',
      },
      'save-failed': {
        title: 'Couldn’t finish saving.',
        message: 'Your audio is safe. Press Stop again.',
      },
      'storage-full': {
        title: 'Your phone is out of space.',
        message: 'Free some up to record. Anything already recorded is safe.',
      },
      interrupted: {
        title: 'Recording was interrupted.',
        message: 'Everything up to that point is safe.',
      },
      failed: {
        title: 'Couldn’t record.',
        message: 'A call or another app may be using the microphone. Try again.',
      },
    },
    discard: {
      label: 'Discard recording',
      title: 'Discard this recording?',
      message: 'The audio will be deleted and no notes will be written.',
    },
  },
  stages: {
    recording: {
      label: 'Recording',
      title: 'Still recording',
      message: 'Your notes will be written once the recording stops.',
    },
    waiting: {
      label: 'Waiting',
      title: 'Waiting to upload',
      message: 'The audio is safe on the phone that recorded it and uploads once it’s online.',
    },
    uploading: {
      label: 'Uploading',
      title: 'Uploading the audio',
      message: 'It stays on this phone until the upload is complete.',
    },
    'upload-failed': {
      label: 'Not uploaded',
      title: 'Couldn’t upload the audio',
      message: 'It’s safe on this phone. Check your connection and try again.',
    },
    processing: {
      label: 'Processing',
      title: 'Writing your notes',
      message: 'This can take a few minutes. You don’t need to keep the app open.',
    },
    failed: { label: 'Failed', title: 'Couldn’t write your notes' },
    'no-speech': {
      label: 'No speech',
      title: 'No speech found',
      message:
        'Nobody could be heard in this recording. Next time, keep the phone closer to the speakers.',
    },
    ready: { label: 'Ready' },
  },
  errors: {
    audio: 'The audio couldn’t be read. Try again in a moment.',
    transcription:
      'Part of the audio couldn’t be transcribed. It’s safe, and Retry picks up where it stopped.',
    summary: 'The transcript is done, but the summary isn’t. Your audio is safe.',
    'daily-limit':
      'You’ve reached today’s limit for meeting notes. Your audio is safe, so try again tomorrow.',
    interrupted:
      'Processing stopped partway. Your audio is safe, and Retry picks up where it stopped.',
  },
  retryFailed: 'Couldn’t connect. Try again when you’re online.',
  tabs: {
    summary: {
      label: 'Summary',
      emptyTitle: 'No summary',
      emptyMessage: 'There wasn’t enough said to summarize.',
    },
    keyPoints: {
      label: 'Key points',
      emptyTitle: 'No key points',
      emptyMessage: 'Nothing stood out. The transcript has everything that was said.',
    },
    decisions: {
      label: 'Decisions',
      emptyTitle: 'No decisions',
      emptyMessage: 'Nothing was decided in this meeting.',
    },
    todos: {
      label: 'To-dos',
      emptyTitle: 'No to-dos',
      emptyMessage: 'Nobody took on any work in this meeting.',
    },
    transcript: {
      label: 'Transcript',
      emptyTitle: 'No transcript',
      emptyMessage: 'No words were picked up in this recording.',
    },
  },
  todo: { add: 'Add as task', added: 'Added to tasks', due: 'Due {{day}}' },
  share: {
    label: 'Share',
    notes: 'Share notes',
    withTranscript: 'Share notes and transcript',
    failed: 'Couldn’t share this meeting. Try again.',
    transcriptUnavailable: 'Couldn’t load the transcript. Check your connection.',
  },
  more: 'More options',
  rename: { label: 'Rename', done: 'Meeting renamed' },
  delete: {
    title: 'Delete this meeting?',
    message: 'Its audio, notes and transcript will be gone for good. Tasks you added will stay.',
    done: 'Meeting deleted',
  },
};
