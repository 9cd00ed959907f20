export const strings = {
  title: 'Remind me',
  change: 'Change',
  changeLabel: 'Change reminders',
  none: 'No reminder',
  muted: 'Reminders are muted',
  dayBefore: 'The day before',
  onPhone: 'Only for you. They ring on this phone while you are going or might.',
  inBrowser: 'Only for you. They arrive in your inbox, and the first by email too.',
};

export const errors = {};
