export const strings = {
  heading: 'Obserwuj kalendarz',
  help: 'Miej tu zawsze aktualny kalendarz Google, iCloud, Outlooka albo klubu. Jest tylko do odczytu, nie ma przypomnień i liczy się przy kolizjach oraz w zajętych godzinach, które udostępniasz. Tylko Ty widzisz, co to za wydarzenia.',
  offline: 'Kalendarz dodasz, gdy wróci połączenie.',
  add: 'Dodaj przez adres',
  action: 'Obserwuj',
  address: 'Adres kalendarza',
  name: 'Nazwa (opcjonalnie)',
  secret: 'Adres pozostaje tajny i nie będzie już pokazywany.',
  service: 'Gdzie jest Twój kalendarz',
  steps: {
    Google: {
      open: 'Na komputerze otwórz ustawienia Kalendarza Google i wybierz swój kalendarz.',
      copy: 'W sekcji „Integrowanie kalendarza” skopiuj tajny adres w formacie iCal.',
    },
    iCloud: {
      open: 'W aplikacji Kalendarz Apple otwórz listę kalendarzy, a potem szczegóły swojego.',
      copy: 'Włącz „Kalendarz publiczny” i skopiuj łącze. Każdy, kto je ma, może go czytać.',
    },
    Outlook: {
      open: 'W Outlooku w przeglądarce otwórz Ustawienia, Kalendarz, a potem „Kalendarze udostępnione”.',
      copy: 'W sekcji „Publikowanie kalendarza” opublikuj swój i skopiuj link ICS.',
    },
  },
  unnamed: 'Obserwowany kalendarz',
  added: 'Obserwujesz „{{name}}”.',
  caption: 'Obserwowane',
  hourly: 'Odświeżają się mniej więcej co godzinę.',
  refreshed: 'Odświeżono {{when}}',
  keptCopy: 'Widzisz ostatnią dobrą kopię.',
  skipped_one: 'nie odczytano: {{count, number}}',
  skipped_few: 'nie odczytano: {{count, number}}',
  skipped_many: 'nie odczytano: {{count, number}}',
  skipped_other: 'nie odczytano: {{count, number}}',
  options: 'Opcje: {{name}}',
  refresh: 'Odśwież teraz',
  upToDate: 'Kalendarz „{{name}}” jest aktualny.',
  stop: 'Przestań obserwować',
  stopTitle: 'Przestać obserwować „{{name}}”?',
  stopMessage: 'Jego wydarzenia znikną z Twojego kalendarza w Porchlight. Sam kalendarz się nie zmieni.',
  entry: '{{name}} · tylko do odczytu',
  feed: {
    label: 'Dołącz moje prywatne wydarzenia',
    title: 'Dołączyć prywatne wydarzenia?',
    message:
      'Zobaczy je każdy, kto ma adres, razem z miejscami i notatkami. Obserwowane kalendarze nie są dołączane.',
    action: 'Dołącz',
  },
};

export const errors = {
  badCalendarAddress: 'Wklej adres zaczynający się od https:// lub webcal://.',
  addressNotPublic: 'Ten adres nie jest w publicznym internecie, więc Porchlight nie może go obserwować.',
  followUnreachable: 'Usługa kalendarza nie odpowiedziała poprawnie. Spróbuj później.',
  followGone: 'Ten adres jest błędny, prywatny albo już nie działa. Skopiuj go ponownie z kalendarza.',
  followNotACalendar:
    'Pod tym adresem nie ma pełnego kalendarza iCal. Poszukaj adresu oznaczonego iCal lub ICS.',
  followEmpty: 'Kalendarz wrócił pusty.',
  followTooLarge: 'Ten kalendarz jest za duży, by go obserwować.',
  tooManyFollows: 'Możesz obserwować najwyżej {{limit}} kalendarzy. Najpierw zrezygnuj z jednego.',
  followedEvent: 'To wydarzenie pochodzi z obserwowanego kalendarza. Zmień je tam.',
};
