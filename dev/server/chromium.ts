import which from 'which';

/** The headless shell draws no browser window around each page, which nearly halves what a page costs. */
const names = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH || names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
