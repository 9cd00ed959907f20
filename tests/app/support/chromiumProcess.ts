// Playwright cannot load inside Jest's React Native environment, so it runs here and takes orders by IPC.
import { chromium, type Page } from '@playwright/test';
import { chromiumPath } from '../../../dev/server/chromium';
import { moveFingers } from '../../support/fingers';

const launching = chromium.launch({ executablePath: chromiumPath(), args: ['--disable-gpu'] });
const pages = new Map<number, Page>();

const orders: Record<string, (view: number, ...given: any[]) => Promise<unknown>> = {
  async load(view, html) {
    const page = await (
      await launching
    ).newPage({ viewport: { width: 390, height: 700 }, hasTouch: true, isMobile: true });
    pages.set(view, page);
    page.on('pageerror', (error) => process.send!({ complaint: error.stack }));
    page.on('console', (message) => process.send!({ complaint: message.text() }));
    await page.exposeFunction('toNative', (data: string) => process.send!({ view, data }));
    await page.evaluate('window.ReactNativeWebView = { postMessage: window.toNative }; true');
    await page.setContent(html);
  },
  run: (view, script) => pages.get(view)!.evaluate(script),
  tap: (view, selector) => pages.get(view)!.locator(selector).last().tap(),
  async swipe(view, { selector, fingers }) {
    const page = pages.get(view)!;
    const { x, y, width, height } = (await page.locator(selector).first().boundingBox())!;
    const strokes = fingers.map(({ from = 0, by }) => ({ x: x + width / 2 + from, y: y + height / 2, by }));
    await (
      await moveFingers(page, ...strokes)
    )();
  },
  type: (view, text) => pages.get(view)!.keyboard.type(text),
  close: (view) => pages.get(view)!.close(),
};

let queue: Promise<unknown> = Promise.resolve();
process.on('message', ({ id, order, view, given }: any) => {
  queue = queue
    .then(() => orders[order]!(view, given))
    .then(
      (result) => process.connected && process.send!({ id, result }),
      (error) => process.connected && process.send!({ id, error: String(error) }),
    );
});
process.on('disconnect', async () => (await launching).close());
