export const strings = {
  links: {
    privacy: 'プライバシー',
    terms: '利用規約',
    contact: 'お問い合わせ',
    accepting: 'ログインすると利用規約に同意したことになります。',
  },
  commentOptions: '{{name}}さんのコメントのオプション',
  photoOptions: '写真のオプション',
  report: {
    kinds: {
      message: 'メッセージを報告',
      post: '投稿を報告',
      comment: 'コメントを報告',
      flashPhoto: '写真を報告',
      profile: 'プロフィールを報告',
    },
    note: '報告はPorchlightの運営者に届きます。誰が報告したかは{{name}}さんに伝わりません。',
    reason: '理由（任意）',
    alsoBlock: '{{name}}さんをブロックする',
    blockDetail: 'この人の書いたものや共有したものが表示されなくなります。',
    send: '報告を送信',
    sent: '報告を送信しました。ありがとうございます。',
    sentAndBlocked: '報告を送信し、{{name}}さんをブロックしました。',
  },
  block: {
    action: '{{name}}さんをブロック',
    title: '{{name}}さんをブロックしますか？',
    message:
      'この人のメッセージ、投稿、コメント、写真は、どのグループでも表示されなくなります。相手には通知されません。この人が作った投票や予定は引き続き表示され、票も集計されます。',
    confirm: 'ブロック',
    done: '{{name}}さんをブロックしました',
    tag: 'ブロック中',
  },
  unblock: {
    action: '{{name}}さんのブロックを解除',
    short: '解除',
    done: '{{name}}さんのブロックを解除しました',
  },
  blocked: {
    title: 'ブロックした人',
    intro:
      'この人たちの書いたものや共有したものは表示されません。相手には通知されず、票は引き続き集計されます。',
    since: '{{date}}から',
    empty: 'ブロックした人はいません。グループの「メンバー」で名前の横のメニューからブロックできます。',
  },
  reset: {
    action: '名前と写真を削除',
    title: '{{name}}さんの名前と写真を削除しますか？',
    message: '仮の名前でグループに残り、本人が新しく設定できます。',
    plainName: 'メンバー{{number}}',
  },
  deletePoll: {
    action: '全員から削除',
    title: '「{{title}}」を削除しますか？',
    message: '票、チャット、通知も削除され、誰にも通知されません。この操作は元に戻せません。',
    endsRepeat: 'これが今後の最後の日程なら、繰り返しも終了します。',
  },
};

export const errors = {
  accountSuspended: 'このアカウントは停止されています。ログイン画面の「お問い合わせ」からご連絡ください。',
  tooManyReports: '報告は1日{{limit}}件までです。それ以上は設定の「お問い合わせ」からご連絡ください。',
  tooManyBlocks: 'ブロックできるのは{{limit}}人までです。先に誰かのブロックを解除してください。',
  cancelFirst: '全員に伝わるよう、先にこの予定を中止してください。',
  cancellationUnsent: '中止のメールがまだ届いていないメンバーがいます。しばらくしてからお試しください。',
};
