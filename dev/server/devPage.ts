import escapeHtml from 'escape-html';
import type { StandIns } from './standIns';

interface Account {
  id: string;
  name: string;
  email: string | null;
  isPremium: boolean;
}

const clockSteps = { '10 minutes': 10, '1 hour': 60, '24 hours': 1440, '8 days': 11_520 };

const style = `
  :root { color-scheme: light dark; --accent: light-dark(#b25400, #ffa640); --muted: light-dark(#66625d, #a6a29c) }
  body { max-width: 640px; margin: auto; padding: 20px; font: 16px/1.4 Roboto, system-ui, sans-serif }
  h2 { margin: 32px 0 8px; font-size: 13px; letter-spacing: .4px; text-transform: uppercase }
  h2, small { color: var(--muted) }
  small { display: block }
  a { color: var(--accent); font-weight: bold }
  ul { margin: 0; padding: 0; border-radius: 12px; background: light-dark(#f6f5f3, #1b1a18) }
  li { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px 16px }
  li + li { border-top: 1px solid light-dark(#e6e3df, #2c2a27) }
  li > div { flex: 1; min-width: 55% }
  pre { margin: 8px 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  button { min-height: 44px; padding: 0 14px; border: 1px solid; border-radius: 8px; background: none;
    color: var(--accent); font: inherit; font-weight: bold; cursor: pointer }`;

const button = (
  action: string,
  label: string,
  fields: Record<string, string | number | boolean> = {},
): string => {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${value}">`,
  );
  return `<form method="post" action="/dev/${action}">${inputs.join('')}<button>${label}</button></form>`;
};

const words = (main: string, detail?: string | null, more = ''): string =>
  `<div>${escapeHtml(main)}<small>${escapeHtml(detail ?? '')}</small>${more}</div>`;

const section = (title: string, rows: string[]): string =>
  `<h2>${title}</h2><ul>${rows.map((row) => `<li>${row}</li>`).join('') || '<li><small>Nothing yet.</small></li>'}</ul>`;

export function devPage({ clock, inbox, push }: StandIns, accounts: Account[]): string {
  const mails = inbox.mails
    .slice(-5)
    .reverse()
    .map(({ subject, to, text }) => {
      const link = escapeHtml(text.match(/http\S+/)?.[0] ?? '');
      return words(subject, to, `<pre>${escapeHtml(text)}</pre><a href="${link}">Open the link</a>`);
    });
  const pushes = push.pushes
    .slice(-15)
    .reverse()
    .map(({ text, userId }) =>
      words(text, `To ${accounts.find(({ id }) => id === userId)?.name ?? 'a deleted account'}`),
    );
  const plans = accounts.map(
    ({ id, name, email, isPremium }) =>
      words(`${name} · ${isPremium ? 'Premium' : 'Free'}`, email) +
      button('premium', isPremium ? 'Turn off' : 'Turn on', { userId: id, on: !isPremium }),
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Porchlight development</title>
    <style>${style}</style><h1>Porchlight development</h1><a href="/app/">Open the app</a>
    ${section('Mail', mails)}
    ${section('Pushes', pushes)}
    ${section('Clock', [
      words(clock.now().toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })),
      Object.entries(clockSteps)
        .map(([label, minutes]) => button('clock', `+ ${label}`, { minutes }))
        .join(''),
    ])}
    ${section('Premium', plans)}
    ${section('Demo', [words('Start again', 'Deletes every account and group in this database, and resets the clock.') + button('reset', 'Reset the demo')])}
    </html>`;
}
