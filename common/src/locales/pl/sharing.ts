export const strings = {
  caption: 'Co tu udostępniasz',
  busy: 'Udostępniaj moje zajęte godziny',
  busyDetail:
    'Każdy w tej grupie widzi, kiedy zaczynają się i kończą Twoje wydarzenia i spotkania, także z obserwowanych kalendarzy. Nigdy co, gdzie ani z kim.',
  phone: 'Uwzględniaj kalendarze z telefonu',
  phoneDetail:
    'Telefon wysyła tylko zajęte godziny, gdy otwierasz aplikację. Widzi je każda grupa, której je udostępniasz.',
  phoneNeedsAccess: 'Zezwól na dostęp w ustawieniach, aby je uwzględnić.',
  free: {
    some_one: '{{count}} os.',
    some_few: '{{count}} os.',
    some_many: '{{count}} os.',
    some_other: '{{count}} os.',
    all: 'wszyscy',
    everyone: 'Wszyscy mają czas',
    ofMembers: 'Ma czas: {{free}} z {{members}}',
    unknown: 'nie udostępnia: {{unknown}}',
    allShare: 'Pod datą: ile osób ma czas. Udostępniają to wszyscy.',
    someShare_one: 'Pod datą: ile osób ma czas. Udostępnia to {{count}} z {{members}}.',
    someShare_few: 'Pod datą: ile osób ma czas. Udostępniają to {{count}} z {{members}}.',
    someShare_many: 'Pod datą: ile osób ma czas. Udostępnia to {{count}} z {{members}}.',
    someShare_other: 'Pod datą: ile osób ma czas. Udostępniają to {{count}} z {{members}}.',
    nobodyShares: 'Nikt jeszcze nie udostępnia wolnego czasu',
    unchecked: 'Nie udało się sprawdzić, kto ma czas',
    shareMine: 'Udostępnij swój',
    suggest: 'Podpowiedz terminy',
    suggested: 'Najlepsze: {{dates}}',
    noneFound:
      'W najbliższych tygodniach nie ma innego dnia, w którym ktoś ma wtedy czas. Spróbuj innych godzin.',
  },
  birthday: {
    mine: 'Moje urodziny',
    notShared: 'Ukryte',
    day: 'Dzień',
    month: 'Miesiąc',
    groups: 'Kto je widzi',
    help: 'Pojawią się w kalendarzach osób z tych grup. Nie pytamy o rok, więc nikt nie pozna Twojego wieku.',
    remove: 'Usuń moje urodziny',
    kind: 'Urodziny',
    filter: 'Urodziny',
    of: 'Urodziny: {{name}}',
    today: '{{name}} ma dziś urodziny',
    tomorrow: '{{name}} ma jutro urodziny',
    on: 'Urodziny: {{name}} · {{day}}',
    plan: 'Zaplanuj coś',
    planWith: 'Zaplanuj coś w grupie {{group}}',
  },
};

export const errors = {
  badBirthday: 'Wybierz miesiąc i dzień, który w nim występuje.',
};
