export const strings = {
  links: {
    privacy: 'Prywatność',
    terms: 'Regulamin',
    contact: 'Kontakt',
    accepting: 'Logując się, akceptujesz regulamin.',
  },
  commentOptions: 'Opcje komentarza: {{name}}',
  photoOptions: 'Opcje zdjęcia',
  report: {
    kinds: {
      message: 'Zgłoś wiadomość',
      post: 'Zgłoś wpis',
      comment: 'Zgłoś komentarz',
      flashPhoto: 'Zgłoś zdjęcie',
      profile: 'Zgłoś profil',
    },
    note: 'Zgłoszenie trafi do osób prowadzących Porchlight. {{name}} nie dowie się, kto je wysłał.',
    reason: 'Powód (opcjonalnie)',
    alsoBlock: 'Zablokuj też: {{name}}',
    blockDetail: 'Nie zobaczysz, co ta osoba pisze i udostępnia.',
    send: 'Wyślij zgłoszenie',
    sent: 'Dziękujemy. Zgłoszenie zostało wysłane.',
    sentAndBlocked: 'Zgłoszenie wysłane. Zablokowano: {{name}}.',
  },
  block: {
    action: 'Zablokuj: {{name}}',
    title: 'Zablokować osobę {{name}}?',
    message:
      'W żadnej grupie nie zobaczysz wiadomości, wpisów, komentarzy ani zdjęć tej osoby, a ona się o tym nie dowie. Jej ankiety i spotkania nadal będą widoczne, a głosy będą się liczyć.',
    confirm: 'Zablokuj',
    done: 'Zablokowano: {{name}}',
    tag: 'Zablokowano',
  },
  unblock: {
    action: 'Odblokuj: {{name}}',
    short: 'Odblokuj',
    done: 'Odblokowano: {{name}}',
  },
  blocked: {
    title: 'Zablokowane osoby',
    intro:
      'Nie widzisz, co te osoby piszą i udostępniają, a one o tym nie wiedzą. Ich głosy nadal się liczą.',
    since: 'Od {{date}}',
    empty: 'Nikogo nie blokujesz. Aby kogoś zablokować, otwórz menu przy imieniu w sekcji Osoby w grupie.',
  },
  reset: {
    action: 'Usuń nazwę i zdjęcie',
    title: 'Usunąć nazwę i zdjęcie profilu {{name}}?',
    message: 'Ta osoba zostanie w grupie pod neutralną nazwą i będzie mogła ustawić nowe.',
    plainName: 'Osoba {{number}}',
  },
  deletePoll: {
    action: 'Usuń dla wszystkich',
    title: 'Usunąć „{{title}}”?',
    message:
      'Znikną też głosy, czat i powiadomienia, a nikt nie dostanie o tym informacji. Tego nie da się cofnąć.',
    endsRepeat: 'Jeśli to ostatni nadchodzący termin, powtarzanie też się zakończy.',
  },
};

export const errors = {
  accountSuspended: 'To konto jest zawieszone. Aby o to zapytać, wybierz Kontakt na ekranie logowania.',
  tooManyReports: 'Dzienny limit zgłoszeń to {{limit}}. Aby zgłosić więcej, wybierz Kontakt w Ustawieniach.',
  tooManyBlocks: 'Limit zablokowanych osób to {{limit}}. Najpierw kogoś odblokuj.',
  cancelFirst: 'Najpierw odwołaj to spotkanie, żeby wszyscy o tym wiedzieli.',
  cancellationUnsent: 'Nie wszyscy dostali jeszcze e-mail o odwołaniu. Spróbuj później.',
};
