import { execFileSync, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { Builder, type WebDriver, type WebElement } from 'selenium-webdriver';

const WAIT = 40_000;

/** Runs in the page. Gives the last control with this name, once it is on top, enabled and no longer moving. */
async function findSettled(source: string) {
  const name = new RegExp(source);
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=textbox]',
  );
  const control = [...controls].findLast(
    (each) =>
      !each.closest('[aria-hidden=true], [aria-disabled=true]') &&
      name.test(each.ariaLabel ?? each.innerText.trim()),
  );
  if (!control) return null;
  control.scrollIntoView({ block: 'nearest' });
  const before = control.getBoundingClientRect().y;
  for (let frames = 0; frames < 4; frames++) await new Promise(requestAnimationFrame);
  const { x, y, width, height } = control.getBoundingClientRect();
  return y === before && control.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    ? control
    : null;
}

function controlsOf(driver: WebDriver) {
  const find = (name: string | RegExp): Promise<WebElement> =>
    driver.wait(
      () => driver.executeScript(findSettled, typeof name === 'string' ? `^${name}$` : name.source),
      WAIT,
      `No control is named ${name}.`,
      50,
    );
  return {
    driver,
    find,
    tap: async (name: string | RegExp) => (await find(name)).click(),
    type: async (name: string | RegExp, ...keys: string[]) => (await find(name)).sendKeys(...keys),
    see: (text: string) =>
      expect
        .poll(() => driver.executeScript('return document.body.innerText'), { timeout: WAIT })
        .toContain(text),
  };
}

export const test = base.extend<{ webkit: ReturnType<typeof controlsOf> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async webkit({}, provide) {
    const [port, home] = await Promise.all([getPort(), mkdtemp(`${tmpdir()}/porchlight-webkit-`)]);
    const [binary] = execFileSync('find', ['/usr/lib', '-maxdepth', '3', '-name', 'MiniBrowser'])
      .toString()
      .split('\n');
    const display = spawn(
      'xvfb-run',
      ['-a', '-s', '-screen 0 800x1000x24', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
      {
        env: {
          ...process.env,
          HOME: home,
          NO_AT_BRIDGE: '1',
          // WebKit reads this as en-US, and would hand C.UTF-8 to the page as a language.
          LC_ALL: 'C',
          TZ: 'Europe/Berlin',
          WEBKIT_DISABLE_COMPOSITING_MODE: '1',
        },
        detached: true,
        stdio: 'ignore',
      },
    );
    try {
      const url = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${url}/status`)).toPass({ timeout: WAIT });
      const driver = await new Builder()
        .usingServer(url)
        .withCapabilities({
          browserName: 'MiniBrowser',
          'webkitgtk:browserOptions': { binary, args: ['--automation'] },
        })
        .build();
      await driver.manage().window().setRect({ width: 450, height: 900 });
      await provide(controlsOf(driver));
    } finally {
      process.kill(-display.pid!);
      await rm(home, { recursive: true, force: true, maxRetries: 5 });
    }
  },
});
