export const strings = {
  box: '投稿・チャット・予定を検索',
  clear: '検索をクリア',
  invitation: 'あのカフェも、あの冗談も、湖で過ごしたあの日も。全部ここにあります。',
  nothing: '「{{query}}」に一致するものはありません。短い言葉でお試しください。',
  everywhere: 'すべてを検索',
  allGroups: 'すべてのグループ',
  pickGroup: '検索する場所',
  kinds: {
    post: '投稿',
    comment: 'コメント',
    message: 'チャット',
    meetup: '予定',
  },
  locked: {
    title: 'グループの思い出をすぐに見つける',
    text: '検索はプレミアムの機能です。参加しているすべてのグループをまとめて探せます。',
    action: 'プレミアムを見る',
    post: 'タイトル、本文、写真の説明',
    comment: '投稿に寄せられた友だちのひとこと',
    message: 'あのメッセージへ直接ジャンプ',
    meetup: '名前や集まった場所から',
  },
};

export const errors = {};
