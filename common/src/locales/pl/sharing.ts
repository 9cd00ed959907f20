export const strings = {
  caption: 'Co tu udostępniasz',
  busy: 'Udostępniaj moje zajęte godziny',
  busyDetail:
    'Każdy w tej grupie widzi, kiedy zaczynają się i kończą Twoje wydarzenia i spotkania. Nigdy co, gdzie ani z kim.',
  phone: 'Uwzględniaj kalendarze z telefonu',
  phoneDetail:
    'Telefon wysyła tylko zajęte godziny, gdy otwierasz aplikację. Widzi je każda grupa, której je udostępniasz.',
  phoneNeedsAccess: 'Zezwól na dostęp w ustawieniach, aby je uwzględnić.',
  free: {
    some_one: '{{count}} może',
    some_few: '{{count}} mogą',
    some_many: '{{count}} może',
    some_other: '{{count}} mogą',
    all: 'wszyscy',
    everyone: 'Wszyscy mają czas',
    ofMembers: 'Ma czas: {{free}} z {{members}}',
    unknown: 'nie udostępnia: {{unknown}}',
    allShare: 'Wszyscy udostępniają, kiedy mają czas',
    someShare_one: 'Wolny czas udostępnia {{count}} z {{members}} osób',
    someShare_few: 'Wolny czas udostępniają {{count}} z {{members}} osób',
    someShare_many: 'Wolny czas udostępnia {{count}} z {{members}} osób',
    someShare_other: 'Wolny czas udostępniają {{count}} z {{members}} osób',
    nobodyShares: 'Nikt jeszcze nie udostępnia wolnego czasu',
    unchecked: 'Nie udało się sprawdzić, kto ma czas',
    shareMine: 'Udostępnij swój',
    suggest: 'Podpowiedz terminy',
    suggested: 'Najlepsze dni: {{dates}}',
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
    on: '{{name}} ma urodziny: {{day}}',
    plan: 'Zaplanuj coś',
    planWith: 'Zaplanuj coś w grupie {{group}}',
  },
};

export const errors = {
  badBirthday: 'Wybierz miesiąc i dzień, który w nim występuje.',
};
