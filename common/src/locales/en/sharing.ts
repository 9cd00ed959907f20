export const strings = {
  caption: 'What you share here',
  busy: "Share when I'm busy",
  busyDetail:
    'Everyone in this group sees when your events and meetups start and end, also those of calendars that you follow. Never what, where or with whom.',
  phone: "Count this phone's calendars",
  phoneDetail:
    'Only their busy times leave this phone, when you open the app. Every group that you share with sees them.',
  phoneNeedsAccess: 'Allow access in the settings, so that they can count.',
  free: {
    some_one: '{{count}} free',
    some_other: '{{count}} free',
    all: 'all free',
    everyone: 'Everyone is free',
    ofMembers: '{{free}} of {{members}} free',
    unknown: '{{unknown}} not sharing',
    allShare: 'Everyone shares when they are free',
    someShare_one: '{{count}} of {{members}} shares when they are free',
    someShare_other: '{{count}} of {{members}} share when they are free',
    nobodyShares: 'Nobody shares when they are free yet',
    unchecked: "Couldn't check who is free",
    shareMine: 'Share mine',
    suggest: 'Suggest dates',
    suggested: 'Best days: {{dates}}',
    noneFound: 'No other day in the coming weeks has anyone free then. Try other hours.',
  },
  birthday: {
    mine: 'My birthday',
    notShared: 'Not shared',
    day: 'Day',
    month: 'Month',
    groups: 'Who sees it',
    help: "It shows in the calendars of these groups' members. No year is asked, so nobody sees your age.",
    remove: 'Remove my birthday',
    kind: 'Birthday',
    filter: 'Birthdays',
    of: "{{name}}'s birthday",
    today: "{{name}}'s birthday is today",
    tomorrow: "{{name}}'s birthday is tomorrow",
    on: "{{name}}'s birthday is on {{day}}",
    plan: 'Plan something',
    planWith: 'Plan something with {{group}}',
  },
};

export const errors = {
  badBirthday: 'Choose a month, and a day that it has.',
};
