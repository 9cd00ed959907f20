export const strings = {
  firstOnly_one: 'Zmieści się jedno zdjęcie, więc wybrano pierwsze.',
  firstOnly_few: 'Naraz można dodać {{count}} zdjęcia, więc wybrano pierwsze {{count}}.',
  firstOnly_many: 'Naraz można dodać {{count}} zdjęć, więc wybrano pierwszych {{count}}.',
  firstOnly_other: 'Naraz można dodać {{count}} zdjęcia, więc wybrano pierwsze {{count}}.',
  notKept_one: 'Nie udało się zapisać zdjęcia na urządzeniu. Zwolnij miejsce i dodaj je ponownie.',
  notKept_few: 'Nie udało się zapisać {{count}} zdjęć na urządzeniu. Zwolnij miejsce i dodaj je ponownie.',
  notKept_many: 'Nie udało się zapisać {{count}} zdjęć na urządzeniu. Zwolnij miejsce i dodaj je ponownie.',
  notKept_other: 'Nie udało się zapisać {{count}} zdjęć na urządzeniu. Zwolnij miejsce i dodaj je ponownie.',
  saved_one: 'Zapisano zdjęcie',
  saved_few: 'Zapisano {{count}} zdjęcia',
  saved_many: 'Zapisano {{count}} zdjęć',
  saved_other: 'Zapisano {{count}} zdjęcia',
  savedSome: 'Zapisano {{done, number}} z {{total, number}}. {{reason}}',
  fetchedSome: 'Udało się pobrać tylko {{done, number}} z {{total, number}}. {{reason}}',
  files: {
    ready_one: 'Zdjęcie jest gotowe',
    ready_few: '{{count}} zdjęcia są gotowe',
    ready_many: '{{count}} zdjęć jest gotowych',
    ready_other: '{{count}} zdjęcia są gotowe',
    saveOrShare: 'Zapisz lub udostępnij',
    share: 'Udostępnij',
    downloading: 'Rozpoczęto pobieranie. Jeśli nic nie dotrze, otwórz Porchlight w Safari lub Chrome.',
    notSaved: 'Niczego nie zapisano',
  },
  missing: 'Brak pliku na serwerze',
  accessOff: {
    title: 'Dostęp do zdjęć jest wyłączony',
    message:
      'Aby zapisywać zdjęcia, zezwól w ustawieniach aplikacji Porchlight na dodawanie ich do biblioteki.',
  },
};

export const errors = {
  notAPhoto: 'Ten plik nie jest zdjęciem. Użyj formatu JPEG, PNG, WebP, AVIF, HEIC lub GIF.',
  photoDamaged: 'To zdjęcie jest uszkodzone lub niepełne i nie da się go otworzyć.',
  photoTooLarge: 'To zdjęcie ma ponad {{limit, number}} MB.',
  photoTooManyPixels: 'To zdjęcie ma ponad {{limit, number}} Mpx, a to limit dla tego formatu.',
  photoStorageFull:
    'Twoje zdjęcia zajmują już całe {{limit, number}} GB. Usuń kilka ze swoich wpisów, aby zwolnić miejsce.',
  photoMissing: 'Na serwerze brakuje pliku tego zdjęcia. Daj znać administratorowi.',
  serverStorageFull:
    'Na serwerze nie ma miejsca na kolejne zdjęcia. Daj znać administratorowi i spróbuj później.',
  photoNotOnDevice: 'Tego zdjęcia nie ma już na urządzeniu. Usuń je i dodaj ponownie.',
};
