export const strings = {
  heading: 'Follow a calendar',
  help: "Keep a Google, iCloud, Outlook or club calendar up to date here. It's read-only, rings no reminders, and counts for clashes and any busy times that you share. Only you see what its events are.",
  offline: "You can follow a calendar once you're back online.",
  add: 'Add by address',
  action: 'Follow',
  address: 'Calendar address',
  name: 'Name (optional)',
  secret: "The address is kept secret, and isn't shown again.",
  service: 'Where your calendar is',
  steps: {
    Google: {
      open: "On a computer, open Google Calendar's settings and choose your calendar.",
      copy: 'Under “Integrate calendar”, copy the secret address in iCal format.',
    },
    iCloud: {
      open: "In Apple's Calendar app, open the list of calendars, then your calendar's details.",
      copy: 'Turn on “Public Calendar” and copy its link. Anyone who has the link can read it.',
    },
    Outlook: {
      open: 'In Outlook on the web, open Settings, Calendar, then “Shared calendars”.',
      copy: 'Under “Publish a calendar”, publish yours and copy the ICS link.',
    },
  },
  unnamed: 'Followed calendar',
  added: "You're following “{{name}}”.",
  caption: 'Following',
  hourly: 'They refresh about once an hour.',
  refreshed: 'Refreshed: {{when}}',
  keptCopy: "You're seeing the last good copy.",
  skipped_one: "{{count, number}} couldn't be read",
  skipped_other: "{{count, number}} couldn't be read",
  options: 'Options for {{name}}',
  refresh: 'Refresh now',
  upToDate: '“{{name}}” is up to date.',
  stop: 'Stop following',
  stopTitle: 'Stop following “{{name}}”?',
  stopMessage: "Its events leave your Porchlight calendar. The calendar itself doesn't change.",
  entry: '{{name}} · read-only',
  feed: {
    label: 'Include my personal events',
    title: 'Include your personal events?',
    message:
      'Anyone who has the address sees them too, with their places and notes. Calendars that you follow stay out.',
    action: 'Include them',
  },
};

export const errors = {
  badCalendarAddress: 'Paste an address that starts with https:// or webcal://.',
  addressNotPublic: "That address isn't on the public internet, so Porchlight can't follow it.",
  followUnreachable: "The calendar's service didn't answer properly. Try again later.",
  followGone: 'That address is wrong, private or no longer in use. Copy it again from your calendar.',
  followNotACalendar: "That address didn't give a whole iCal calendar. Look for one marked iCal or ICS.",
  followEmpty: 'The calendar came back empty.',
  followTooLarge: 'That calendar is too large to follow.',
  tooManyFollows: 'You can follow up to {{limit}} calendars. Stop following one first.',
  followedEvent: 'This event comes from a calendar that you follow. Change it there.',
};
