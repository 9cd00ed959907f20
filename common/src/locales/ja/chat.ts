export const strings = {
  title: 'チャット',
  message: 'メッセージ',
  empty: 'まだメッセージはありません。最初のひと言を送りましょう。',
  notSaved: '以前のメッセージはオンラインになると表示されます。',
  raise: 'チャットを広げる',
  lower: '候補と自分の予定を表示',
  newMessages: '新着メッセージ',
  unread_other: '新着{{count}}件',
  toNewest: '最新のメッセージへ',
  sending: '送信中…',
  waiting: '送信待ち · 接続後に送信します',
  notSent: '未送信。タップして理由を確認',
  notStored: '端末の空き容量がありません。送信されるまでPorchlightを開いたままにしてください。',
  refused: {
    vote: '「{{title}}」への投票は反映されませんでした',
    message: '「{{title}}」に送信できませんでした',
    removed: 'そのグループのメンバーではなくなりました。',
    copy: 'テキストをコピー',
    copied: 'コピーしました',
    keep: '残しておく',
    ok: 'OK',
  },
};

export const errors = {};
