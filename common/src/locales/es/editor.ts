export const words = {};

export const errors = {
  badLink: 'Usa una dirección web o de correo.',
  postTooDeep: 'Las listas y citas admiten {{limit, number}} niveles como máximo.',
  postTooManyPhotos: 'Una publicación admite hasta {{limit, number}} fotos.',
  postTooLong: 'Una publicación admite hasta {{limit, number}} caracteres. Pasa una parte a otra.',
  postTooIntricate: 'Esta publicación tiene demasiadas líneas y cambios de estilo. Pasa una parte a otra.',
  photoTwice: 'Una foto solo puede aparecer una vez en una publicación.',
};
