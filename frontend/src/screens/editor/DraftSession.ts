import { photoRadiusOf } from '@porchlight/common/contracts/look';
import { SECOND } from '@porchlight/common/durations';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';
import type { Caret, ChosenPhoto, EditorEvent, SendCommand } from '../../device/editor';
import { deleteDraft, listDrafts, saveDraft, type Draft } from '../../services/stores/drafts';
import { AppError } from '../../utils/errors';
import { Listeners, waitWhile } from '../../utils/listeners';

const PAGE_TIMEOUT = 3 * SECOND;

export interface SessionState {
  draft: Draft;
  saving: 'untouched' | 'writing' | 'saved' | 'failed';
  /** Of publishing. `waiting` is for the network or for uploads. */
  stage: 'idle' | 'waiting' | 'sending';
  /** The photos whose pictures could not be fetched. */
  unloadedIds: string[];
  caret: Caret;
  photo: ChosenPhoto | null;
  /** New each time the page loads, so that effects which depend on it send their part again. */
  page?: { send: SendCommand };
}

const freshPage = {
  caret: { formats: [], link: undefined, hasSelectedText: false, canUndo: false, canRedo: false },
  photo: null,
};

export const isBlank = ({ version, partOf, title, body }: Draft): boolean =>
  !version && (!!partOf || !title.trim()) && !body.content.length;

/** A draft that is open in the editor. It lives outside React, so that typing draws nothing again. */
export class DraftSession {
  readonly store: StoreApi<SessionState>;
  private readonly listeners = new Listeners<EditorEvent>();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly pendingWork = new Set<Promise<unknown>>();
  private pageIsAhead = false;
  hasEnded = false;
  /** An editor shows it. One that is being published lives on without. */
  isOpen = false;

  constructor(
    readonly userId: string,
    draft: Draft,
    readonly wasStored: boolean,
  ) {
    this.store = createStore<SessionState>(() => ({
      ...freshPage,
      draft,
      saving: wasStored ? 'saved' : 'untouched',
      stage: 'idle',
      unloadedIds: [],
    }));
  }

  get draft(): Draft {
    return this.store.getState().draft;
  }

  get isPublishing(): boolean {
    return !this.hasEnded && this.draft.publishing === 'pending';
  }

  get hasPendingWork(): boolean {
    return this.pendingWork.size > 0;
  }

  /** Nothing would be lost if the editor closed now. */
  get isSafe(): boolean {
    return (
      this.hasEnded ||
      (!this.pageIsAhead && !this.hasPendingWork && this.store.getState().saving !== 'failed')
    );
  }

  readonly send: SendCommand = (command) => this.store.getState().page?.send(command);

  /** For a command that must not be dropped while the page loads again. */
  pageReady(): Promise<void> {
    return waitWhile(() => this.isOpen && !this.hasEnded && !this.store.getState().page, [this.store]);
  }

  readonly attach = (send: SendCommand): void => {
    const { title, body, photoStyle, look } = this.draft;
    this.pageIsAhead = false;
    send({
      type: 'open',
      writing: { title, body, photoStyle },
      themeRadius: photoRadiusOf[look.cornerStyle],
    });
    this.store.setState({ ...freshPage, page: { send } });
  };

  readonly handle = (event: EditorEvent): void => {
    if (event.type === 'changing') {
      this.pageIsAhead = true;
      this.showWriting();
    } else if (event.type === 'written') {
      this.pageIsAhead = false;
      void this.change(event.changes);
    } else if (event.type === 'caret' && !isEqual(event.caret, this.store.getState().caret))
      this.store.setState({ caret: event.caret });
    else if (event.type === 'pageLost') this.store.setState({ page: undefined });
    else if (event.type === 'photoChosen') this.store.setState({ photo: event.photo });
    this.listeners.emit(event);
  };

  readonly listen = this.listeners.add;

  private showWriting(): void {
    this.store.setState(({ saving }) => ({ saving: saving === 'failed' ? saving : 'writing' }));
  }

  async change(changes: Partial<Draft>): Promise<void> {
    if (this.hasEnded) return;
    const draft = { ...this.draft, ...changes };
    this.store.setState({ draft });
    this.showWriting();
    const write = (isBlank(draft) ? deleteDraft : saveDraft)(this.userId, draft).then(
      (): SessionState['saving'] => (isBlank(draft) ? 'untouched' : 'saved'),
      () => 'failed' as const,
    );
    this.lastWrite = write;
    const saving = await write;
    const overtaken =
      write !== this.lastWrite || ((this.pageIsAhead || this.hasPendingWork) && saving !== 'failed');
    if (!overtaken) this.store.setState({ saving });
  }

  /** Makes publishing and closing wait for work that is still adding to the draft. */
  async waitFor(work: Promise<unknown>): Promise<void> {
    this.pendingWork.add(work);
    const { saving } = this.store.getState();
    const { lastWrite } = this;
    this.showWriting();
    try {
      await work;
    } finally {
      this.pendingWork.delete(work);
      if (saving === 'untouched' && lastWrite === this.lastWrite) this.store.setState({ saving });
      else void this.change({});
    }
  }

  /** Gives the draft once it holds all that is on the page or on its way there, and its write has finished. */
  async collect(): Promise<Draft> {
    while (this.hasPendingWork) await Promise.allSettled(this.pendingWork);
    if (this.store.getState().page) {
      await new Promise<void>((resolve, reject) => {
        const timer = setTimeout(() => {
          stop();
          if (this.pageIsAhead) reject(new AppError('deviceFault'));
          else resolve();
        }, PAGE_TIMEOUT);
        const stop = this.listen(({ type }) => {
          if (type !== 'reported') return;
          stop();
          clearTimeout(timer);
          resolve();
        });
        this.send({ type: 'report' });
      });
    }
    await this.lastWrite;
    return this.draft;
  }

  /** Takes up what another browser tab has done to this draft, which a write from here would otherwise replace. */
  async catchUp(): Promise<void> {
    const before = this.store.getState();
    const drafts = await listDrafts(this.userId, this.draft.groupId).catch(() => undefined);
    const { draft, saving, page } = this.store.getState();
    const settled = [before.saving, saving].every((state) => state === 'saved' || state === 'untouched');
    if (!drafts || !settled || draft !== before.draft) return;
    const stored = drafts.find(({ id }) => id === draft.id);
    // Discarded from the list of drafts while it waited to go out.
    if (!stored && !this.isOpen) this.end();
    if (!stored || JSON.stringify({ ...stored, savedAt: draft.savedAt }) === JSON.stringify(draft)) return;
    this.store.setState({
      draft: this.isOpen ? { ...stored, publishing: draft.publishing } : stored,
      saving: 'saved',
    });
    if (page) this.attach(page.send);
  }

  /** Call it when an editor shows the draft, and what it gives when that editor closes. */
  open(): () => void {
    this.isOpen = true;
    return () => {
      this.isOpen = false;
      this.store.setState({ page: undefined, unloadedIds: [] });
    };
  }

  /** Stops saving and publishing, because the draft is about to be deleted or its user has left. */
  end(): void {
    this.hasEnded = true;
    // Wakes whatever waits on the store.
    this.store.setState({});
  }
}
