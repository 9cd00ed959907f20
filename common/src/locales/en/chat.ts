export const strings = {
  title: 'Chat',
  message: 'Message',
  empty: 'No messages yet. Write the first.',
  notSaved: "Earlier messages will show when you're back online.",
  raise: 'Expand chat',
  lower: 'Show options and my day',
  newMessages: 'New messages',
  unread_one: '{{count}} new',
  unread_other: '{{count}} new',
  toNewest: 'Go to the newest message',
  sending: 'Sending…',
  waiting: "Pending · sends when you're online",
  notSent: 'Not sent. Tap to see why.',
  notStored: 'This device is out of room. Keep Porchlight open until this is sent.',
  refused: {
    vote: "Your vote on {{title}} didn't count",
    message: 'Not sent to {{title}}',
    removed: "You're no longer in that group.",
    copy: 'Copy text',
    copied: 'Copied',
    keep: 'Keep for now',
    ok: 'OK',
  },
};

export const errors = {};
