export const words = {};

export const errors = {
  badLink: 'ウェブまたはメールのアドレスを入力してください。',
  postTooDeep: 'リストと引用の入れ子は{{limit, number}}段までです。',
  postTooManyPhotos: '1つの記事に入れられる写真は{{limit, number}}枚までです。',
  postTooLong: '1つの記事は{{limit, number}}文字までです。一部を別の記事に移してください。',
  postTooIntricate: '行や書式の切り替えが多すぎます。一部を別の記事に移してください。',
  photoTwice: '同じ写真は1つの記事に1回だけ使えます。',
};
