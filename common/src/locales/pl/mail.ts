export const strings = {
  subjects: {
    confirmed: 'Ustalone: {{title}}, {{when}}',
    changed: 'Zmiana: {{title}}, {{when}}',
    cancelled: 'Odwołane: {{title}}, {{when}}',
    reminder: 'Przypomnienie: {{title}}, {{when}}',
    digest: 'Nowości: {{groups}}',
  },
  settled: '{{name}} ustala termin.',
  cancelled: '{{name}} odwołuje to spotkanie.',
  removeByFile: 'Jeśli masz je w kalendarzu, załączony plik je usunie.',
  going_one: 'Będzie {{names}}.',
  going_few: 'Będą {{names}}.',
  going_many: 'Będą {{names}}.',
  going_other: 'Będą {{names}}.',
  others: 'inni ({{number}})',
  closes: 'Koniec głosowania: {{when}}',
  vote: 'Zagłosuj na termin',
  answer: 'Daj znać, czy będziesz',
  openMeetup: 'Otwórz spotkanie',
  openEvent: 'Otwórz wydarzenie',
  openInbox: 'Otwórz skrzynkę',
  digestHeading: 'Pod Twoją nieobecność',
  moreInInbox: 'W skrzynce czeka jeszcze: {{number}}.',
  because: {
    member: 'Dostajesz to, bo należysz do grupy {{group}}.',
    reminder: 'Dostajesz to, bo masz ustawione przypomnienie.',
    digest: 'Dostajesz to rano, gdy w Twoich grupach są nieprzeczytane nowości.',
  },
  choose: 'Wybierz, co wysyłamy',
  stop: 'Wyłącz te e-maile',
  pages: {
    ask: {
      title: 'Wyłączyć te e-maile?',
      text: 'Nie dostaniesz już e-maili o ankietach, spotkaniach, przypomnieniach ani nowościach. Wszystko znajdziesz w skrzynce w aplikacji.',
    },
    done: {
      title: 'E-maile wyłączone',
      text: 'Od teraz napiszemy tylko wtedy, gdy zechcesz się zalogować. E-maile możesz włączyć w każdej chwili.',
    },
    unknown: {
      title: 'Ten link nie działa',
      text: 'Jest niepełny albo konto zostało usunięte. E-maile możesz też wyłączyć w aplikacji.',
    },
  },
  settings: {
    title: 'E-mailem',
    note: 'Wysyłamy tylko to, co nie zostało otwarte w aplikacji. Wyłączone tu ankiety i spotkania trafiają do porannego podsumowania.',
    noAddress: 'Twoje konto nie ma adresu e-mail, więc nic nie wysyłamy.',
    refused: 'E-maile do Ciebie nie docierają',
    refusedDetail: 'Twój adres został odrzucony, więc przestaliśmy wysyłać. Dotknij, aby wznowić.',
  },
  topics: {
    polls: 'Ankiety czekające na Ciebie',
    meetups: 'Potwierdzenia, zmiany i odwołania',
    meetupReminders: 'Dzień przed spotkaniem',
    eventReminders: 'Moje przypomnienia',
    digest: 'Poranne podsumowanie',
  },
};

export const errors = {};
