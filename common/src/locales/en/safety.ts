export const strings = {
  links: {
    privacy: 'Privacy',
    terms: 'Terms',
    contact: 'Contact',
    accepting: 'By signing in you accept the terms.',
  },
  commentOptions: "Options for {{name}}'s comment",
  photoOptions: 'Photo options',
  report: {
    kinds: {
      message: 'Report message',
      post: 'Report post',
      comment: 'Report comment',
      flashPhoto: 'Report photo',
      profile: 'Report profile',
    },
    note: 'Your report goes to the people who run Porchlight. {{name}} is not told who sent it.',
    reason: 'What is wrong? (optional)',
    alsoBlock: 'Also block {{name}}',
    blockDetail: 'Hides what they write and share from you.',
    send: 'Send report',
    sent: 'Thank you. Your report was sent.',
    sentAndBlocked: 'Your report was sent, and {{name}} is blocked.',
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "You won't see their messages, posts, comments or photos in any group, and they won't be told. You still see their polls and meetups, and their votes still count.",
    confirm: 'Block',
    done: '{{name}} is blocked',
    tag: 'Blocked',
  },
  unblock: {
    action: 'Unblock {{name}}',
    short: 'Unblock',
    done: '{{name}} is unblocked',
  },
  blocked: {
    title: 'Blocked people',
    intro: "You don't see what these people write or share, and they are not told. Their votes still count.",
    since: 'Since {{date}}',
    empty:
      "You haven't blocked anyone. To block someone, open the menu beside their name in a group's Members.",
  },
  reset: {
    action: 'Remove name and picture',
    title: "Remove {{name}}'s name and picture?",
    message: 'They stay in the group under a plain name, and can choose new ones.',
    plainName: 'Member {{number}}',
  },
  deletePoll: {
    action: 'Delete for everyone',
    title: 'Delete “{{title}}”?',
    message: "Its votes, chat and notifications go with it, and nobody is told. This can't be undone.",
    endsRepeat: 'If it is the last coming date, the repeat ends too.',
  },
};

export const errors = {
  accountSuspended: 'This account is suspended. To ask about it, use Contact on the sign-in screen.',
  tooManyReports: 'You can send {{limit}} reports a day. For more, use Contact in Settings.',
  tooManyBlocks: 'You can block up to {{limit}} people. Unblock someone first.',
  cancelFirst: 'Cancel this meetup first, so that everyone knows it is off.',
  cancellationUnsent: 'Some members have yet to be mailed that it is off. Try again later.',
};
