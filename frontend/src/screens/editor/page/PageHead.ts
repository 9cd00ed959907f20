import type { PageDetails, PageLabels } from '../../../device/editor';
import { button, element, icon } from './dom';

interface Listener {
  onTitle(): void;
  onFocus(): void;
  onEnter(): void;
  onDetail(detail: keyof PageDetails): void;
}

/** What browsers report for a key that an input method has taken. Safari gives no other sign. */
export const COMPOSING_KEY = 229;

/** The title and its chips. They are in the page so that they scroll away with the text. */
export class PageHead {
  private readonly field = element('textarea', '');
  /** Holds an unseen copy of the title, which makes the field grow. */
  private readonly frame = element('div', 'title', this.field);
  private readonly error = element('div', 'title-error');
  private readonly partHeading = element('div', 'part-heading');
  private readonly texts = { date: element('span', ''), entry: element('span', '') };
  private readonly chips: Record<keyof PageDetails, HTMLButtonElement>;
  readonly dom: HTMLElement;

  constructor({ onTitle, onFocus, onEnter, onDetail }: Listener) {
    const chip = (detail: keyof PageDetails, ...parts: Node[]): HTMLButtonElement =>
      button('chip', () => onDetail(detail), element('span', 'pill', ...parts));
    this.chips = {
      date: chip('date', this.texts.date, icon('chevron')),
      entry: chip('entry', icon('calendar'), this.texts.entry),
    };
    const chips = element('div', 'chips', this.chips.date, this.chips.entry);
    this.dom = element('div', '', this.frame, this.error, chips, this.partHeading);
    this.field.rows = 1;
    this.field.dir = 'auto';
    this.field.enterKeyHint = 'next';
    this.field.addEventListener('focus', onFocus);
    this.field.addEventListener('input', () => {
      if (this.title.includes('\n')) this.field.value = this.title.replace(/\n+/g, ' ');
      this.frame.dataset.copy = this.title;
      this.showError('');
      onTitle();
    });
    this.field.addEventListener('keydown', (event) => {
      if (event.key !== 'Enter' || event.isComposing || event.keyCode === COMPOSING_KEY) return;
      event.preventDefault();
      onEnter();
    });
  }

  get title(): string {
    return this.field.value;
  }

  set title(title: string) {
    this.field.value = this.frame.dataset.copy = title;
    this.showError('');
  }

  setLabels({ title }: PageLabels): void {
    this.field.placeholder = this.field.ariaLabel = title;
  }

  setDetails(details: PageDetails): void {
    for (const name of ['date', 'entry'] as const) {
      this.texts[name].textContent = details[name].text;
      this.chips[name].ariaLabel = details[name].label;
    }
    this.chips.entry.classList.toggle('linked', details.entry.linked);
  }

  setPartHeading(heading = ''): void {
    this.partHeading.textContent = heading;
    this.dom.classList.toggle('part', !!heading);
  }

  showError(error: string): void {
    this.error.role = error ? 'alert' : null;
    this.error.textContent = error;
    this.field.ariaInvalid = String(!!error);
    if (!error) return;
    this.field.focus();
    this.dom.scrollIntoView({ block: 'nearest' });
  }

  blur(): void {
    this.field.blur();
  }
}
