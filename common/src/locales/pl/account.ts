export const strings = {
  title: 'Usuń konto',
  intro: 'Konto zniknie od razu ze wszystkich Twoich urządzeń. Nie da się tego cofnąć.',
  owned: {
    caption: 'Najpierw Twoje grupy',
    action: 'Przekaż ją lub usuń',
    note: 'Konto usuniesz, gdy żadna grupa nie będzie już należeć do Ciebie.',
  },
  whatHappens: 'Co się stanie',
  goes: {
    title: 'Zniknie na zawsze',
    text: 'Twoje imię, adres e-mail, profile i ich zdjęcia, głosy, prywatne wydarzenia, motywy, zdjęcia flash i szkice.',
  },
  stays: {
    title: 'Zostanie w grupach',
    keep: 'Twoje wiadomości, komentarze, ankiety i wpisy, z podpisem „{{name}}”.',
    delete: 'Twoje wiadomości, komentarze i ankiety, z podpisem „{{name}}”.',
  },
  before: 'Zanim odejdziesz',
  postsToo: {
    title: 'Usuń też moje wpisy',
    text: 'Razem z nimi znikną ich zdjęcia i komentarze do tych zdjęć.',
  },
  subscription: 'To nie anuluje subskrypcji. Anuluj ją w sklepie, w którym została kupiona.',
  action: 'Usuń moje konto',
  confirm: {
    title: 'Usunąć konto?',
    keep: 'Twoje wpisy zostaną, bez Twojego imienia. Tego nie da się cofnąć.',
    delete: 'Twoje wpisy i ich zdjęcia też zostaną usunięte. Tego nie da się cofnąć.',
    action: 'Usuń na zawsze',
  },
  deleted: 'Twoje konto zostało usunięte',
};

export const errors = {
  ownsGroups: 'Najpierw przekaż lub usuń każdą grupę, która należy do Ciebie.',
};
