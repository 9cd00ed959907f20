export const strings = {
  answers: {
    yes: '参加',
    maybe: '未定',
    no: '不参加',
  },
  attendees: {
    yes: '参加',
    maybe: '未定',
    no: '不参加',
    none: '未回答',
  },
  question: '参加しますか？',
  banner: '{{when}} · 参加しますか？',
  sending: '回答を送信中…',
  whoIsGoing: '参加状況',
  went_other: '{{count}}人が参加しました',
  maybe_other: '{{count}}人未定',
  cannot_other: '{{count}}人不参加',
  noAnswers: 'まだ誰も回答していません',
  now: '開催中',
  today: '今日',
  tomorrow: '明日',
  inDays_other: '{{count}}日後',
  openPlace: '{{place}}を地図で開く',
  howWeVoted: '投票の結果',
  restWhenOnline: 'メモ、参加状況、チャットはオンラインになると表示されます。',
  noPost: '投稿はまだありません',
  posts: '投稿',
  sections: {
    needsMe: 'あなたの対応待ち',
    coming: 'これから',
    rest: 'これまで',
  },
  repeat: {
    note: '毎回が別の予定になり、回答もチャットも分かれます。数回先まで自動で作られます。',
    replaces:
      '次回以降は、この回のタイトル・時間・場所・メモに変わり、回答は残ります。繰り返しの日に当たらなくなった回は中止になります。',
    skip: 'この回をスキップ',
    skipTitle: '{{day}}をスキップしますか？',
    skipNote: '全員のカレンダーから消えます。ほかの回はそのままです。',
    end: '繰り返しを終了',
    endTitle: 'この回で最後にしますか？',
    endNote: '次回以降は全員のカレンダーから消えます。',
  },
};

export const errors = {};
