export const strings = {
  box: 'Wpisy, czat i spotkania',
  clear: 'Wyczyść wyszukiwanie',
  invitation: 'Tamta kawiarnia, tamten żart, tamten dzień nad jeziorem. Wszystko tu jest.',
  nothing: 'Nic nie pasuje do „{{query}}”. Spróbuj krótszych słów.',
  everywhere: 'Szukaj wszędzie',
  allGroups: 'Wszystkie grupy',
  pickGroup: 'Szukaj w',
  kinds: {
    post: 'Wpisy',
    comment: 'Komentarze',
    message: 'Czat',
    meetup: 'Spotkania',
  },
  locked: {
    title: 'Znajdź wszystko w swoich grupach',
    text: 'Wyszukiwanie jest częścią Premium. Jedno pole przeszukuje wszystkie Twoje grupy.',
    action: 'Zobacz Premium',
    post: 'Tytuły, treści i podpisy zdjęć',
    comment: 'Co znajomi napisali pod wpisem',
    message: 'Prosto do wiadomości, którą pamiętasz',
    meetup: 'Po nazwie albo po miejscu',
  },
};

export const errors = {};
