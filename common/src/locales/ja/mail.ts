export const strings = {
  subjects: {
    confirmed: '日程確定：{{title}}（{{when}}）',
    changed: '変更：{{title}}（{{when}}）',
    cancelled: '中止：{{title}}（{{when}}）',
    reminder: 'リマインダー：{{title}}（{{when}}）',
    digest: '{{groups}}の新着',
  },
  settled: '{{name}}さんが日程を決めました。',
  cancelled: '{{name}}さんが中止にしました。',
  removeByFile: 'カレンダーに登録済みの場合は、添付ファイルで取り消せます。',
  going_other: '参加：{{names}}',
  others: 'ほか{{number}}人',
  closes: '投票の締め切り：{{when}}',
  vote: '日程に投票する',
  answer: '出欠を回答する',
  groupDeleted: 'このグループの今後の予定は中止です。カレンダーに入れている場合は削除してください。',
  groupRestored: '予定も元に戻りました。どの予定があるか確認してください。',
  openApp: 'Porchlightを開く',
  openMeetup: '予定を開く',
  openEvent: '予定を開く',
  openInbox: 'お知らせを開く',
  digestHeading: 'まだ見ていないお知らせ',
  moreInInbox: 'お知らせにあと{{number}}件あります。',
  because: {
    member: '{{group}}のメンバーにお送りしています。',
    reminder: '設定したリマインダーをお送りしています。',
    digest: 'グループに未読のお知らせがある朝にお送りしています。',
  },
  choose: 'メールの設定',
  stop: '配信を停止',
  pages: {
    ask: {
      title: 'メールの配信を停止しますか？',
      text: '投票、予定、リマインダー、未読のお知らせのメールが届かなくなります。アプリのお知らせには引き続き表示されます。',
    },
    done: {
      title: '配信を停止しました',
      text: '今後はサインイン用のメールだけをお送りします。いつでも再開できます。',
    },
    unknown: {
      title: 'このリンクは使えません',
      text: 'リンクが途中で切れているか、アカウントが削除されています。配信はアプリからも停止できます。',
    },
  },
  settings: {
    title: 'メール',
    note: 'アプリでまだ見ていないものだけをメールします。ここでオフにした投票や予定は、朝のまとめに入ります。',
    noAddress: 'アカウントにメールアドレスがないため、メールは届きません。',
    refused: 'メールを届けられません',
    refusedDetail: 'アドレスが拒否されたため、送信を止めています。タップすると再開します。',
  },
  topics: {
    polls: '回答待ちの投票',
    meetups: '確定・変更・中止',
    meetupReminders: '集まりの前日',
    eventReminders: '自分のリマインダー',
    digest: '朝のまとめ',
  },
};

export const errors = {};
