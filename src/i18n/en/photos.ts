export const photos = {
  heading: 'Photos · {{photoCount}} of {{maxCount}}',
  add: 'Add photos',
  adding: 'Adding a photo',
  photo: 'Photo {{position}} of {{total}}',
  position: '{{position}} of {{total}}',
  remove: 'Remove photo {{position}}',
  queued: 'Waiting to upload',
  missing: 'Image unavailable',
  uncached: 'Shown when you’re online',
  limitReached: {
    title: 'An entry holds up to {{maxCount}} photos.',
    message: 'Remove one to add another.',
  },
  unreadable: {
    title_one: 'One photo couldn’t be added.',
    title_other: '{{count}} photos couldn’t be added.',
    message: 'The file may be damaged, or your phone may be out of space.',
  },
};
