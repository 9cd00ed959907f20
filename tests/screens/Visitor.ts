import type { Page, Request, Route } from '@playwright/test';
import { translatorFor } from '@porchlight/backend/lib/i18n';
import type { Language } from '@porchlight/common/locales/languages';
import { drawPicture } from '../../dev/server/demo/pictures';

type Trouble = 'fail' | 'stall';
type Role = Parameters<Page['getByRole']>[0];
/** A catalogue key, or a pattern for what people wrote themselves. */
type Name = string | RegExp;

const escaped = (text: string) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

/** Works the app by catalogue keys, so that one tour serves every language. */
export class Visitor {
  private readonly requests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    page.on('request', (request) => this.requests.add(request));
    page.on('requestfinished', (request) => this.requests.delete(request));
    page.on('requestfailed', (request) => this.requests.delete(request));
  }

  /** The first control of this name in the topmost dialog, or else on the screen. */
  find(name: Name, role: Role = 'button') {
    const topmost = this.page.locator('body, [role=dialog]').last();
    return topmost.getByRole(role, { name: this.patternOf(name) }).first();
  }

  async tap(name: Name, role?: Role) {
    await this.find(name, role).click();
  }

  async type(name: Name, text: string) {
    await this.find(name, 'textbox').fill(text);
  }

  /** Taps a button that asks for a file, and hands it one. */
  async choose(button: Name, name: string, mimeType: string, buffer: Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType, buffer });
  }

  async addPhoto(button: Name) {
    await this.choose(button, 'lake.jpg', 'image/jpeg', await drawPicture('lake noon', 1, 400, 300));
  }

  /** Waits for these words to show. */
  async see(name: Name) {
    await this.page.getByText(this.patternOf(name)).filter({ visible: true }).first().waitFor();
  }

  async scrollTo(name: Name, role?: Role) {
    await this.find(name, role).evaluate((control) => control.scrollIntoView({ block: 'center' }));
  }

  /** Closes every open sheet and dialog. */
  async dismiss() {
    const layers = this.page.locator('[aria-modal]');
    for (let open = await layers.count(); open > 0; open--) {
      // A sheet takes keys again a moment after the dialog above it has gone.
      await this.settle();
      await this.page.keyboard.press('Escape');
      await layers.nth(open - 1).waitFor({ state: 'detached' });
    }
  }

  async discardChanges() {
    await this.tap('general.close');
    await this.tap('general.discard.leave');
    await this.settle();
  }

  /** Goes to an address as the browser's history would, which spares loading the app again. */
  async go(path: string) {
    await this.dismiss();
    await this.page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
  }

  async restartWithoutCache() {
    await this.page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) if (key.includes('cache')) localStorage.removeItem(key);
    });
    await this.page.goto('./');
    await this.find('groups.new').waitFor();
  }

  /** From now on, the server's answers to reads fail or never come. */
  async spoilReads(how: Trouble) {
    await this.page.route(
      ({ pathname }) => !/^\/(app\/|me$|health|groups\/[^/]+$)/.test(pathname),
      (route) => this.spoil(route, how),
    );
  }

  async mendServer() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async returnToApp() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async spoilUploads(how: Trouble) {
    await this.page.route('**/media?*', (route) => this.spoil(route, how));
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    await this.see('general.offline');
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** Waits until nothing is loading and the page has stopped changing. */
  async settle() {
    for (let tries = 0; tries < 40; tries++) {
      const changed = await this.page.evaluate(async () => {
        let changes = 0;
        const observer = new MutationObserver(() => changes++);
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        await document.fonts.ready;
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 70));
        observer.disconnect();
        // A modal is mounted unseen, and gets its role in a second render that a busy machine puts off.
        if ([...document.querySelectorAll('[aria-modal]')].at(-1)?.role === null) return true;
        return changes > 0 || document.getAnimations().some((motion) => motion instanceof CSSTransition);
      });
      if (!changed && this.requests.size === 0) return;
    }
  }

  /** Leaves out the focus ring that a tour's keys bring. */
  picture(path?: string) {
    const style =
      ':focus-visible, [role=group]:has(:focus-visible) { outline: none !important; box-shadow: none !important }';
    return this.page.screenshot({ path, style });
  }

  private spoil(route: Route, how: Trouble) {
    return how === 'fail' ? route.fulfill({ status: 500, json: {} }) : this.requests.delete(route.request());
  }

  /** A row's name also holds its value, and a key's blanks may hold anything. */
  private patternOf(name: Name) {
    if (name instanceof RegExp) return name;
    const words = escaped(translatorFor(this.language)(name as never)).replace(/\{\{.*?\}\}/g, '.*');
    return new RegExp(`(^| )${words}($|[ ,])`);
  }
}
