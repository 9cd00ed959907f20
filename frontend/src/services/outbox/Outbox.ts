import type { ErrorCode } from '@porchlight/common/contracts/errors';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { Backoff } from '../../utils/Backoff';
import { packOutbox, unpackOutbox, type Unsent } from './format';

export interface Shelf {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export type Outcome = 'delivered' | 'tryLater' | { refusal: ErrorCode };
type Courier = (item: Unsent) => Promise<Outcome>;

/**
 * Votes and messages that the server does not have yet, sent one at a time, oldest first.
 *
 * Browser tabs share the shelf with no lock. Each lays only its own changes over what it finds there, and
 * remembers what it added until it has delivered that itself. Two may send the same item, which is harmless.
 */
export class Outbox {
  readonly items = createStore<Unsent[]>(() => []);
  private shelved: Unsent[] = [];
  /** By id. Null stands for gone. */
  private readonly changes = new Map<string, Unsent | null>();
  private saving = Promise.resolve(true);
  private sending = Promise.resolve();
  private courier?: Courier;

  constructor(
    private readonly shelf: Shelf,
    private readonly retries = new Backoff(),
  ) {}

  /** Gives back a function that stops all sending. */
  start(courier: Courier): () => void {
    this.courier = courier;
    return () => {
      this.courier = undefined;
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

  /** Reads the shelf again and tries to send now. */
  nudge(): void {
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
    const byId = new Map([...this.shelved.map((item) => [item.id, item] as const), ...this.changes]);
    const items = [...byId.values()].filter((item) => item !== null);
    if (!isEqual(items, this.items.getState())) this.items.setState(items, true);
    return items;
  }

  private save(): void {
    this.saving = this.saving
      .then(() => this.mergeWithShelf())
      .then(
        () => true,
        () => false,
      );
  }

  private async mergeWithShelf(): Promise<void> {
    this.shelved = unpackOutbox(await this.shelf.read());
    const settled = [...this.changes].filter(([, item]) => !item || item.refusal);
    const items = this.publish();
    if (!isEqual(items, this.shelved)) await this.shelf.write(packOutbox(items));
    this.shelved = items;
    for (const [id, item] of settled) if (this.changes.get(id) === item) this.changes.delete(id);
  }

  private send(): void {
    this.sending = this.sending.then(() => this.sendInOrder());
  }

  private async sendInOrder(): Promise<void> {
    for (;;) {
      // What an earlier run of the app left goes first.
      await this.saving;
      const { courier } = this;
      const next = this.items.getState().find(({ refusal }) => !refusal);
      if (!courier || !next) return;
      const outcome = await courier(next).catch((): Outcome => 'tryLater');
      // After a sign-out, nothing may be put back on the device.
      if (courier !== this.courier) return;
      if (outcome === 'tryLater') return this.retries.schedule(() => this.send());
      this.retries.reset();
      this.change(next.id, outcome === 'delivered' ? null : { ...next, ...outcome });
    }
  }
}
