export const strings = {
  title: '우리의 {{year}}년',
  empty: '이 해에는 모임이나 글이 없어요.',
  bestLoved: '가장 사랑받은 사진',
  faces: '함께한 사람들',
  whenWeMet: '우리가 만난 날',
  counts: {
    meetups_other: '모임',
    posts_other: '글',
    photos_other: '사진',
    hearts_other: '하트',
  },
  meetups_other: '모임 {{count}}번',
};

export const errors = {};
