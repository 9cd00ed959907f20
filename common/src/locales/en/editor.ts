export const words = {};

export const errors = {
  badLink: 'Use a web or e-mail address.',
  postTooDeep: 'Lists and quotes can be nested {{limit, number}} levels deep at most.',
  postTooManyPhotos: 'A post holds up to {{limit, number}} photos.',
  postTooLong: 'A post holds up to {{limit, number}} characters. Move some of it to a second post.',
  postTooIntricate: 'This post has too many lines and changes of style. Move some of it to a second post.',
  photoTwice: 'A photo can appear only once in a post.',
};
