export const strings = {
  title: 'みんなの{{year}}年',
  empty: 'この年の予定や投稿はありません。',
  bestLoved: '人気の写真',
  faces: '参加した人',
  whenWeMet: '集まった日',
  counts: {
    meetups: '予定',
    posts: '投稿',
    photos: '写真',
    hearts: 'ハート',
  },
  meetups_other: '予定{{count}}件',
};

export const errors = {};
