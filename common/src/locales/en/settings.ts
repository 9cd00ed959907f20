export const strings = {
  name: 'Your name',
  changeName: 'Change your name',
  nameHint:
    "Groups that you join start with this name. To change it in a group you're already in, open Profiles by group.",
  inGroups: 'In your groups',
  profiles: 'Profiles by group',
  notifications: 'Notifications',
  appearance: 'Language and look',
  language: 'Language',
  otherCalendars: 'Other calendars',
  subscription: 'Subscription',
  cancelInStore: 'Change or cancel it in the store where you subscribed.',
  yourData: 'Your data',
  account: 'Account',
  signOut: 'Sign out',
  signOutEverywhere: 'Sign out everywhere',
};

export const errors = {};
