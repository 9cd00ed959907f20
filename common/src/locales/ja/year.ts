export const strings = {
  title: 'みんなの{{year}}年',
  empty: 'この年の予定や投稿はありません。',
  bestLoved: '人気の写真',
  faces: '参加した人',
  whenWeMet: '集まった日',
  counts: {
    meetups_other: '予定',
    posts_other: '投稿',
    photos_other: '写真',
    hearts_other: 'ハート',
  },
  meetups_other: '予定{{count}}件',
};

export const errors = {};
