export const strings = {
  firstOnly_one: 'There is room for one photo, so the first was taken.',
  firstOnly_other: 'You can add {{count}} photos at a time, so the first {{count}} were taken.',
  notKept_one: "A photo couldn't be stored on this device. Free some space and add it again.",
  notKept_other: "{{count}} photos couldn't be stored on this device. Free some space and add them again.",
  saved_one: 'Photo saved',
  saved_other: '{{count}} photos saved',
  savedSome: 'Saved {{done, number}} of {{total, number}}. {{reason}}',
  fetchedSome: 'Only {{done, number}} of {{total, number}} could be fetched. {{reason}}',
  files: {
    ready_one: 'Your photo is ready',
    ready_other: '{{count}} photos are ready',
    saveOrShare: 'Save or share',
    share: 'Share',
    downloading: 'Download started. If nothing arrives, open Porchlight in Safari or Chrome.',
    notSaved: 'Nothing was saved',
  },
  missing: 'Missing from the server',
  accessOff: {
    title: 'Photo access is off',
    message: 'To save photos, let Porchlight add to your photo library in Settings.',
  },
};

export const errors = {
  notAPhoto: "That file isn't a photo. Use JPEG, PNG, WebP, AVIF, HEIC or GIF.",
  photoDamaged: "That photo is damaged or cut short, so it can't be opened.",
  photoTooLarge: 'That photo is larger than {{limit, number}} MB.',
  photoTooManyPixels: 'That photo has more than {{limit, number}} megapixels, the most for its format.',
  photoStorageFull: 'Your photos fill your {{limit, number}} GB. Remove some from your posts to make room.',
  photoMissing: "This photo's file is missing from the server. Tell whoever runs it.",
  serverStorageFull: 'The server has no room for more photos. Tell whoever runs it, and try again later.',
  photoNotOnDevice: 'This photo is no longer on this device. Remove it and add it again.',
};
