import type { ErrorCode } from '@porchlight/common/contracts/errors';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { Backoff } from '../../utils/Backoff';
import { packOutbox, unpackOutbox, type Unsent } from './format';

export interface OutboxStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export type Outcome = 'delivered' | 'tryLater' | { refusal: ErrorCode };
type Sender = (item: Unsent) => Promise<Outcome>;

/**
 * Votes, answers and messages that the server does not have yet, sent one at a time, oldest first.
 *
 * Browser tabs share the storage with no lock. Each lays only its own changes over what it finds there, and
 * remembers what it added until it has delivered that itself. Two may send the same item, which is harmless.
 */
export class Outbox {
  readonly items = createStore<Unsent[]>(() => []);
  private stored: Unsent[] = [];
  /** By id. Null stands for gone. */
  private readonly changes = new Map<string, Unsent | null>();
  private saving = Promise.resolve(true);
  private sending = Promise.resolve();
  private sender?: Sender;

  constructor(
    private readonly storage: OutboxStorage,
    private readonly retries = new Backoff(),
  ) {}

  /** Gives back a function that stops all sending. */
  start(sender: Sender): () => void {
    this.sender = sender;
    return () => {
      this.sender = undefined;
      this.retries.reset();
    };
  }

  /** Shows at once. Gives false if the device could not store it; it is still sent while the app is open. */
  add(item: Unsent): Promise<boolean> {
    this.change(item.id, item);
    this.send();
    return this.saving;
  }

  discard(id: string): void {
    this.change(id, null);
  }

  /** Reads the storage again and tries to send now. */
  flush(): void {
    this.save();
    this.retries.reset();
    this.send();
  }

  private change(id: string, item: Unsent | null): void {
    this.changes.set(id, item);
    this.publish();
    this.save();
  }

  private publish(): Unsent[] {
    const byId = new Map([...this.stored.map((item) => [item.id, item] as const), ...this.changes]);
    const items = [...byId.values()].filter((item) => item !== null);
    if (!isEqual(items, this.items.getState())) this.items.setState(items, true);
    return items;
  }

  private save(): void {
    this.saving = this.saving
      .then(() => this.mergeWithStorage())
      .then(
        () => true,
        () => false,
      );
  }

  private async mergeWithStorage(): Promise<void> {
    this.stored = unpackOutbox(await this.storage.read());
    const settled = [...this.changes].filter(([, item]) => !item || item.refusal);
    const items = this.publish();
    if (!isEqual(items, this.stored)) await this.storage.write(packOutbox(items));
    this.stored = items;
    for (const [id, item] of settled) if (this.changes.get(id) === item) this.changes.delete(id);
  }

  private send(): void {
    this.sending = this.sending.then(() => this.sendInOrder());
  }

  private async sendInOrder(): Promise<void> {
    for (;;) {
      // What an earlier run of the app left goes first.
      await this.saving;
      const { sender } = this;
      const next = this.items.getState().find(({ refusal }) => !refusal);
      if (!sender || !next) return;
      const outcome = await sender(next).catch((): Outcome => 'tryLater');
      // After a sign-out, nothing may be put back on the device.
      if (sender !== this.sender) return;
      if (outcome === 'tryLater') return this.retries.schedule(() => this.send());
      this.retries.reset();
      this.change(next.id, outcome === 'delivered' ? null : { ...next, ...outcome });
    }
  }
}
