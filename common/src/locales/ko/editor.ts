export const words = {};

export const errors = {
  badLink: '웹 주소나 이메일 주소를 입력해 주세요.',
  postTooDeep: '목록과 인용은 {{limit, number}}단계까지만 겹칠 수 있어요.',
  postTooManyPhotos: '글 하나에 사진은 {{limit, number}}장까지 넣을 수 있어요.',
  postTooLong: '글 하나는 {{limit, number}}자까지예요. 일부를 다른 글로 옮겨 주세요.',
  postTooIntricate: '줄과 서식이 너무 많아요. 일부를 다른 글로 옮겨 주세요.',
  photoTwice: '같은 사진은 글 하나에 한 번만 넣을 수 있어요.',
};
