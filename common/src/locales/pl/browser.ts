export const strings = {
  newRelease: 'Jest nowa wersja Porchlight.',
  invitePreview: 'Masz zaproszenie do grupy w Porchlight',
  install: {
    title: 'Miej Porchlight na ekranie głównym',
    prompt: 'Otworzysz jednym dotknięciem, nawet offline.',
    share: 'Otwórz w przeglądarce menu Udostępnij i wybierz „Do ekranu początkowego”.',
    menu: 'Otwórz menu przeglądarki i wybierz „Dodaj do ekranu głównego”.',
    action: 'Dodaj do ekranu głównego',
  },
};

export const errors = {};
