export const strings = {
  title: 'Czat',
  message: 'Wiadomość',
  empty: 'Nie ma jeszcze wiadomości. Napisz pierwszą.',
  notSaved: 'Wcześniejsze wiadomości pojawią się po połączeniu.',
  raise: 'Rozwiń czat',
  lower: 'Pokaż terminy i mój dzień',
  newMessages: 'Nowe wiadomości',
  unread_one: '{{count}} nowa',
  unread_few: '{{count}} nowe',
  unread_many: '{{count}} nowych',
  unread_other: '{{count}} nowe',
  toNewest: 'Przejdź do najnowszej wiadomości',
  sending: 'Wysyłanie…',
  waiting: 'Oczekuje na połączenie',
  notSent: 'Nie wysłano. Dotknij, aby sprawdzić.',
  notStored: 'Brak miejsca na urządzeniu. Nie zamykaj Porchlight do czasu wysłania.',
  refused: {
    vote: 'Twój głos w „{{title}}” nie został policzony',
    message: 'Nie wysłano do „{{title}}”',
    removed: 'Nie należysz już do tej grupy.',
    copy: 'Kopiuj tekst',
    copied: 'Skopiowano',
    keep: 'Na razie zachowaj',
    ok: 'OK',
  },
};

export const errors = {};
