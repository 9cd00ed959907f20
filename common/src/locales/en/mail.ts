export const strings = {
  subjects: {
    confirmed: "It's on: {{title}}, {{when}}",
    changed: 'Changed: {{title}}, {{when}}',
    cancelled: 'Cancelled: {{title}}, {{when}}',
    reminder: 'Reminder: {{title}}, {{when}}',
    digest: 'New in {{groups}}',
  },
  settled: '{{name}} settled the date.',
  cancelled: '{{name}} cancelled it.',
  removeByFile: "If it's in your calendar, the attached file takes it off.",
  going_one: '{{names}} is going.',
  going_other: '{{names}} are going.',
  others: '{{number}} others',
  closes: 'Voting closes: {{when}}',
  vote: 'Vote on the dates',
  answer: "Say if you're coming",
  groupDeleted: "Its coming meetups are off. If they're in your calendar, take them off.",
  groupRestored: 'Its meetups are back too. Have a look at which are on.',
  openApp: 'Open Porchlight',
  openMeetup: 'Open the meetup',
  openEvent: 'Open the event',
  openInbox: 'Open your inbox',
  digestHeading: 'While you were away',
  moreInInbox: 'And {{number}} more in your inbox.',
  because: {
    member: 'You get this as a member of {{group}}.',
    reminder: 'You get this because you set a reminder.',
    digest: 'You get this on mornings when your groups have unread news.',
  },
  choose: 'Choose what is mailed',
  stop: 'Stop these mails',
  pages: {
    ask: {
      title: 'Stop these mails?',
      text: "You'll get no more mail about polls, meetups, reminders or unread news. It all stays in your inbox in the app.",
    },
    done: {
      title: 'No more mails',
      text: 'From now on, we mail you only when you ask to sign in. You can turn mails on again at any time.',
    },
    unknown: {
      title: "This link doesn't work",
      text: 'It was cut short, or its account was deleted. You can also stop mails in the app.',
    },
  },
  settings: {
    title: 'By email',
    note: "Only what you haven't seen in the app is mailed. Polls and meetups that are off here wait for the morning digest.",
    noAddress: 'Your account has no email address, so nothing is mailed.',
    refused: "Mail can't reach you",
    refusedDetail: 'Your address was refused, so we stopped sending. Tap to start again.',
  },
  topics: {
    polls: 'Polls that need you',
    meetups: 'Confirmed, changed or cancelled',
    meetupReminders: 'The day before a meetup',
    eventReminders: 'My own reminders',
    digest: 'Morning digest',
  },
};

export const errors = {};
