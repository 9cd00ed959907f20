export const strings = {
  title: 'Przypomnij mi',
  change: 'Zmień',
  changeLabel: 'Zmień przypomnienia',
  none: 'Bez przypomnienia',
  muted: 'Przypomnienia wyciszone',
  dayBefore: 'Dzień wcześniej',
  onPhone: 'Tylko dla Ciebie. Dzwonią na tym telefonie, jeśli odpowiesz „Będę” lub „Może”.',
  inBrowser: 'Tylko dla Ciebie. Trafiają do skrzynki, a pierwsze także e-mailem.',
};

export const errors = {};
