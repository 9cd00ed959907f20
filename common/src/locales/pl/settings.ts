export const strings = {
  name: 'Twoje imię',
  changeName: 'Zmień imię',
  nameHint: 'Z tym imieniem dołączasz do nowych grup. W obecnych zmienisz je w sekcji Profile w grupach.',
  inGroups: 'W Twoich grupach',
  profiles: 'Profile w grupach',
  notifications: 'Powiadomienia',
  appearance: 'Język i wygląd',
  language: 'Język',
  otherCalendars: 'Inne kalendarze',
  subscription: 'Subskrypcja',
  cancelInStore: 'Zmienisz ją lub anulujesz w sklepie, w którym została kupiona.',
  yourData: 'Twoje dane',
  account: 'Konto',
  signOut: 'Wyloguj się',
  signOutEverywhere: 'Wyloguj się wszędzie',
};

export const errors = {};
