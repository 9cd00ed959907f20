export const strings = {
  blog: {
    action: 'ブログを書き出す',
    pick: 'ブログを書き出す',
    detail: 'すべての投稿と写真をオフラインで',
    intro:
      'すべての投稿を、テーマ、写真、コメントごとzipにまとめます。展開して、index.htmlをブラウザで開いてください。',
    file: '{{name}}のブログ',
    noGroups: 'グループに参加すると、ブログのコピーを保存できます。',
  },
  mine: {
    action: '自分のデータを書き出す',
    detail: '文章、写真、投票、カレンダー',
    file: 'Porchlightのマイデータ',
    readMe:
      'これはPorchlightのあなたのデータです。アカウント情報と、参加中のグループに追加した内容が含まれます。.jsonファイルはテキストエディタで開けます（時刻はUTC）。calendar.icsはカレンダーアプリで開けます。写真はphotosフォルダにあり、ファイル名はmediaIdです。',
  },
  progress: '書き出し中… {{percent}}%',
  failed: '書き出しを完了できませんでした',
  offline: '接続が必要です',
  missingPhotos:
    '次の写真はファイルがサーバーにないため、含まれていません。管理者がバックアップから復元できる場合があります。',
  book: {
    open: '本として読む・印刷する',
    contents: '目次',
    hint: 'このページを本にするには、背景のグラフィックをオンにして、印刷するかPDFに保存してください。',
  },
  page: {
    saved: '{{date}}にPorchlightから保存',
    posts_other: '投稿{{count}}件',
    photo: '写真{{number}}',
    missingPhoto: '{{photo}}：ファイルがサーバーにありません。',
    hearts: 'ハート：{{names}}',
  },
};

export const errors = {};
