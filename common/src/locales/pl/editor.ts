export const words = {};

export const errors = {
  badLink: 'Podaj adres strony lub e-mail.',
  postTooDeep: 'Listy i cytaty mogą mieć najwyżej {{limit, number}} poziomów.',
  postTooManyPhotos: 'Wpis mieści najwyżej {{limit, number}} zdjęć.',
  postTooLong: 'Wpis mieści najwyżej {{limit, number}} znaków. Przenieś część do drugiego wpisu.',
  postTooIntricate: 'Ten wpis ma za dużo wierszy i zmian stylu. Przenieś część do drugiego wpisu.',
  photoTwice: 'Zdjęcie może pojawić się we wpisie tylko raz.',
};
