export const strings = {
  name: '名前',
  changeName: '名前を変更',
  nameHint:
    '新しく参加するグループではこの名前が使われます。参加中のグループでは「グループ別プロフィール」から変更できます。',
  inGroups: 'グループ',
  profiles: 'グループ別プロフィール',
  notifications: '通知',
  appearance: '言語とデザイン',
  language: '言語',
  otherCalendars: 'ほかのカレンダー',
  subscription: 'サブスクリプション',
  cancelInStore: '変更や解約は、登録したストアで行えます。',
  yourData: 'データ',
  account: 'アカウント',
  signOut: 'ログアウト',
  signOutEverywhere: 'すべての端末からログアウト',
};

export const errors = {};
