import type { EditorEvent, Writing } from '../../../device/editor';

/** Long enough that the post is not serialised for each key, short enough to be saved within a second. */
const REPORT_DELAY = 500;

type State = Extract<EditorEvent, { type: 'caret' | 'photoChosen' }>;

/** Tells the app what changed, as seldom as it safely can. */
export class Reporter {
  private readonly changed = new Set<keyof Writing>();
  private readonly told = new Map<State['type'], string>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly emit: (event: EditorEvent) => void,
    private readonly read: { [Part in keyof Required<Writing>]: () => Writing[Part] },
  ) {}

  noteChange(part: keyof Writing): void {
    this.changed.add(part);
    if (this.timer) return;
    this.timer = setTimeout(this.flush, REPORT_DELAY);
    this.emit({ type: 'changing' });
  }

  readonly flush = (): void => {
    if (!this.timer) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    const changes = Object.fromEntries([...this.changed].map((part) => [part, this.read[part]()]));
    this.changed.clear();
    this.emit({ type: 'written', changes });
  };

  emitIfChanged(state: State): void {
    const text = JSON.stringify(state);
    if (this.told.get(state.type) === text) return;
    this.told.set(state.type, text);
    this.emit(state);
  }
}
