export const strings = {
  blog: {
    action: 'Eksportuj blog',
    pick: 'Eksportuj blog',
    detail: 'Wszystkie wpisy i zdjęcia, do czytania offline',
    intro:
      'Dostaniesz plik zip ze wszystkimi wpisami w ich motywach, ze zdjęciami i komentarzami. Rozpakuj go i otwórz index.html w dowolnej przeglądarce.',
    file: 'Blog {{name}}',
    noGroups: 'Gdy dołączysz do grupy, zapiszesz tu kopię jej bloga.',
  },
  mine: {
    action: 'Eksportuj moje dane',
    detail: 'Twoje teksty, zdjęcia, głosy i kalendarz',
    file: 'Moje dane z Porchlight',
    readMe:
      'To Twoje dane z Porchlight: konto oraz Twój wkład w grupy, do których należysz. Pliki .json otworzysz w dowolnym edytorze tekstu; godziny są w UTC. calendar.ics otworzysz w dowolnym kalendarzu. Zdjęcia są w folderze photos, nazwane według mediaId.',
  },
  progress: 'Eksportowanie… {{percent}}%',
  failed: 'Eksport się nie udał',
  offline: 'Wymaga połączenia',
  missingPhotos:
    'Tych zdjęć nie ma w eksporcie, bo na serwerze brakuje ich plików. Administrator może spróbować przywrócić je z kopii zapasowej.',
  book: {
    open: 'Czytaj lub drukuj jako książkę',
    contents: 'Spis treści',
    hint: 'Aby zrobić z tej strony książkę, wydrukuj ją lub zapisz jako PDF z włączoną grafiką tła.',
  },
  page: {
    saved: 'Zapisano z Porchlight: {{date}}',
    posts_one: '{{count}} wpis',
    posts_few: '{{count}} wpisy',
    posts_many: '{{count}} wpisów',
    posts_other: '{{count}} wpisy',
    photo: 'Zdjęcie {{number}}',
    missingPhoto: '{{photo}}: brak pliku na serwerze.',
    hearts: 'Serduszka od: {{names}}',
  },
};

export const errors = {};
