export const images = {
  title: 'Image',
  promptLabel: 'Describe an image',
  generate: 'Generate',
  generating: 'Drawing…',
  remaining: '{{remainingCount}} of {{limit}} left',
  open: 'Open image: {{prompt}}',
  absent: 'This image was deleted or never finished.',
  empty: {
    title: 'Picture anything',
    message: 'Describe a scene and it’s drawn for you. You get {{limit}} images a day.',
    action: 'Try an example',
    examplePrompt: 'Quiet mountains at sunrise, soft pastel colors',
  },
  failures: {
    offline: { title: 'You’re offline.', message: 'Retry once you’re connected.' },
    failed: {
      title: 'The image couldn’t be made.',
      message: 'It didn’t count toward today’s limit.',
    },
    refused: {
      title: 'That can’t be drawn.',
      message: 'It didn’t count. Try another idea.',
    },
    limitReached: {
      title: 'You’ve reached today’s image limit.',
      message: 'You can make more after midnight.',
    },
  },
  save: {
    action: 'Save to Photos',
    saving: 'Saving…',
    saved: 'Saved to Photos',
    failed: 'The image couldn’t be saved. Try again.',
    deniedTitle: 'Allow access to Photos',
    deniedMessage: 'The image wasn’t saved. Let Doran add photos in Settings, then try again.',
  },
  delete: {
    title: 'Delete this image?',
    message: 'This can’t be undone. A copy you saved to Photos stays there.',
    done: 'Image deleted',
  },
};
