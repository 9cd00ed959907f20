export const strings = {
  title: 'Porchlight Premium',
  name: 'Premium',
  free: 'Free',
  compare: 'What you get',
  reasons: {
    themes: 'The free plan has one custom theme. With Premium, make as many as you like.',
    search: 'With Premium, find any post, message or meetup in all your groups.',
    profiles: 'With Premium, keep more than one name and picture in each group.',
    flash: 'More to share? Premium gives you ten times the flash photos each month.',
    settings: 'More room for your photos, your looks and your memories.',
  },
  perks: {
    themes: 'Custom themes',
    search: 'Search',
    profiles: 'Profiles in a group',
    flash: 'Flash photos a month',
  },
  unlimited: 'Unlimited',
  several: 'Several',
  yes: 'Yes',
  no: 'No',
  startTrial: 'Start {{days}}-day free trial',
  trialEnds: 'Free until {{date}}. It ends by itself.',
  trialThen: 'Free until {{date}}, then {{price}}. Cancel any time.',
  per: {
    month: '{{price}} a month',
    year: '{{price}} a year',
  },
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {{price}}',
  restore: 'Restore purchases',
  restored: 'Your plan is up to date',
  offline: "You're offline. Connect to start a trial, subscribe or restore.",
  noStore:
    'Purchases are not available in this version of Porchlight. Whoever runs your Porchlight can turn on Premium for you.',
  pending: {
    title: 'The store has your order',
    text: 'Premium turns on by itself as soon as it is confirmed. There is no need to buy it again.',
  },
  welcome: 'Premium is on. Enjoy!',
  tiers: {
    free: 'Free plan',
    trial: 'Premium trial',
    paid: 'Premium',
  },
  seeWhatItAdds: 'See what Premium adds',
  noEnd: 'No end date',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  endsOn: 'ends {{date}}',
  renewsOn: 'renews {{date}}',
};

export const errors = {
  storeUnreachable: "The store didn't answer. Please try again.",
  nothingToRestore: 'The store has no purchase for this account.',
};
