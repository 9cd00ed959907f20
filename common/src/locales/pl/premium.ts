export const strings = {
  title: 'Porchlight Premium',
  name: 'Premium',
  free: 'Gratis',
  compare: 'Co dostajesz',
  reasons: {
    themes: 'Plan darmowy obejmuje jeden własny motyw. W Premium stworzysz ich, ile zechcesz.',
    search: 'W Premium znajdziesz każdy wpis, wiadomość i spotkanie we wszystkich swoich grupach.',
    profiles: 'W Premium możesz mieć w każdej grupie więcej niż jedną nazwę i zdjęcie.',
    flash: 'Masz więcej do pokazania? Premium daje co miesiąc dziesięć razy więcej zdjęć flash.',
    settings: 'Więcej miejsca na zdjęcia, własny styl i wspomnienia.',
  },
  perks: {
    themes: 'Własne motywy',
    search: 'Wyszukiwanie',
    profiles: 'Profile w grupie',
    flash: 'Zdjęcia flash na miesiąc',
  },
  unlimited: 'Bez limitu',
  several: 'Kilka',
  yes: 'Tak',
  no: 'Nie',
  startTrial: 'Wypróbuj {{days}} dni za darmo',
  trialEnds: 'Okres próbny zakończy się automatycznie: {{date}}.',
  trialThen: 'Koniec okresu próbnego: {{date}}. Potem {{price}}. Zrezygnujesz w każdej chwili.',
  per: {
    month: '{{price}} miesięcznie',
    year: '{{price}} rocznie',
  },
  subscribe: 'Subskrybuj',
  subscribeFor: 'Subskrybuj za {{price}}',
  restore: 'Przywróć zakupy',
  restored: 'Twój plan jest aktualny',
  offline: 'Brak połączenia. Połącz się, aby zacząć okres próbny, kupić lub przywrócić Premium.',
  renewal:
    'Subskrypcja kosztuje {{price}}, jest opłacana z Twojego konta w sklepie i odnawia się sama, dopóki jej nie anulujesz.',
  howToCancel:
    'Aby ją anulować, otwórz Subskrypcje na koncie w sklepie co najmniej 24 godziny przed odnowieniem.',
  noStore: 'W tej wersji Porchlight nie można kupić Premium.',
  pending: {
    title: 'Sklep przyjął zamówienie',
    text: 'Premium włączy się samo, gdy tylko zostanie potwierdzone. Nie trzeba kupować ponownie.',
  },
  welcome: 'Premium włączone. Miłej zabawy!',
  tiers: {
    free: 'Plan darmowy',
    trial: 'Premium na próbę',
    paid: 'Premium',
  },
  seeWhatItAdds: 'Zobacz, co daje Premium',
  noEnd: 'Bezterminowo',
  daysLeft_one: 'Został {{count}} dzień',
  daysLeft_few: 'Zostały {{count}} dni',
  daysLeft_many: 'Zostało {{count}} dni',
  daysLeft_other: 'Zostały {{count}} dni',
  endsOn: 'do {{date}}',
  renewsOn: 'odnowi się {{date}}',
};

export const errors = {
  storeUnreachable: 'Sklep nie odpowiada. Spróbuj ponownie.',
  nothingToRestore: 'Sklep nie ma zakupów dla tego konta.',
};
