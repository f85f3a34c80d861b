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
  limitReached: 'An entry holds up to {{maxCount}} photos. Remove one to add another.',
  unreadable: 'A photo couldn’t be added. It may be damaged, or your phone may be full.',
  pickFailed: 'Those photos couldn’t be opened. Try adding them one at a time.',
};
