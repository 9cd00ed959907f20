export const strings = {
  title: 'Delete account',
  intro: "This takes effect at once, on all your devices, and can't be undone.",
  owned: {
    caption: 'First, the groups you own',
    action: 'Hand it over or delete it',
    note: 'You can delete your account once you own no group.',
  },
  whatHappens: 'What will happen',
  goes: {
    title: 'Deleted for good',
    text: 'Your name, email address, profiles and their pictures, votes, personal events, themes, flash photos, and drafts.',
  },
  stays: {
    title: 'Stays with your groups',
    keep: 'Your messages, comments, polls and posts, signed “{{name}}”.',
    delete: 'Your messages, comments and polls, signed “{{name}}”.',
  },
  before: 'Before you go',
  postsToo: {
    title: 'Delete my posts too',
    text: 'Their photos, and the comments on those, go with them.',
  },
  subscription: "This doesn't cancel your subscription. Cancel it in the store where you subscribed.",
  action: 'Delete my account',
  confirm: {
    title: 'Delete your account?',
    keep: "Your posts will stay, without your name. This can't be undone.",
    delete: "Your posts and their photos will be deleted too. This can't be undone.",
    action: 'Delete for good',
  },
  deleted: 'Your account has been deleted',
};

export const errors = {
  ownsGroups: 'First hand over or delete each group that you own.',
};
