export const strings = {
  heading: 'カレンダーをフォロー',
  help: 'Google、iCloud、Outlookやクラブのカレンダーを、いつも最新の状態で表示します。読み取り専用で、リマインダーは鳴りません。重なりの確認と、共有中の「予定のある時間」に使われます。予定の内容は自分だけに見えます。',
  offline: 'オンラインに戻るとフォローできます。',
  add: 'アドレスで追加',
  action: 'フォローする',
  address: 'カレンダーのアドレス',
  name: '名前（任意）',
  secret: 'アドレスは秘密として保管され、二度と表示されません。',
  service: 'カレンダーのサービス',
  steps: {
    Google: {
      open: 'パソコンでGoogleカレンダーの設定を開き、カレンダーを選びます。',
      copy: '「カレンダーの統合」で、iCal形式の非公開URLをコピーします。',
    },
    iCloud: {
      open: 'Appleのカレンダーアプリでカレンダーの一覧を開き、カレンダーの詳細を表示します。',
      copy: '「公開カレンダー」をオンにしてリンクをコピーします。リンクを知っている人は誰でも見られます。',
    },
    Outlook: {
      open: 'Web版Outlookで、設定、予定表、「共有予定表」の順に開きます。',
      copy: '「予定表を公開する」で公開し、ICSリンクをコピーします。',
    },
  },
  unnamed: 'フォロー中のカレンダー',
  added: '「{{name}}」をフォローしました。',
  caption: 'フォロー中',
  hourly: '約1時間ごとに更新されます。',
  refreshed: '更新：{{when}}',
  keptCopy: '最後に取得できた内容を表示しています。',
  skipped_other: '{{count, number}}件は読み取れませんでした',
  options: '{{name}}のオプション',
  refresh: '今すぐ更新',
  upToDate: '「{{name}}」は最新です。',
  stop: 'フォローをやめる',
  stopTitle: '「{{name}}」のフォローをやめますか？',
  stopMessage: 'Porchlightのカレンダーから予定が消えます。元のカレンダーは変わりません。',
  entry: '{{name}} · 読み取り専用',
  feed: {
    label: '個人の予定も含める',
    title: '個人の予定も含めますか？',
    message: 'アドレスを知っている人は、場所やメモも含めて見られます。フォロー中のカレンダーは含まれません。',
    action: '含める',
  },
};

export const errors = {
  badCalendarAddress: 'https:// か webcal:// で始まるアドレスを貼り付けてください。',
  addressNotPublic: 'インターネット上に公開されたアドレスではないため、フォローできません。',
  followUnreachable: 'カレンダーのサービスから正しい応答がありません。あとでお試しください。',
  followGone: 'アドレスが違うか、非公開か、もう使われていません。カレンダーからコピーし直してください。',
  followNotACalendar:
    'このアドレスから完全なiCalカレンダーを取得できません。iCalまたはICSと書かれたアドレスを探してください。',
  followEmpty: 'カレンダーが空で返ってきました。',
  followTooLarge: 'このカレンダーは大きすぎてフォローできません。',
  tooManyFollows: 'フォローできるカレンダーは{{limit}}件までです。先にどれかのフォローをやめてください。',
  followedEvent: 'フォロー中のカレンダーの予定です。元のカレンダーで変更してください。',
};
