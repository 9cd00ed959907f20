import type { Group } from '@porchlight/common/contracts/groups';
import { mediaApi } from '@porchlight/common/contracts/media';
import { HOUR } from '@porchlight/common/durations';
import { Temporal } from 'temporal-polyfill';
import type { ApiClient } from '../apiClient';
import type { AdjustableClock } from '../standIns/adjustableClock';
import { drawPicture, type Shot } from './pictures';
import type { DemoGroup, Friend } from './records';

/** What the demo is acted out on: each friend's client, and a clock that can be turned back. */
export class DemoWorld {
  readonly clients = {} as Record<Friend, ApiClient>;
  readonly accounts = {} as Record<Friend, { id: string; token: string }>;
  readonly groups = {} as Record<DemoGroup, Group>;
  readonly pollIds: Record<string, string> = {};
  readonly postIds: Record<string, string> = {};
  private readonly now: Temporal.ZonedDateTime;
  private picturesDrawn = 0;

  constructor(
    readonly clock: AdjustableClock,
    readonly zone: string,
    /** Lets the server's queued work run at the clock's present time. */
    readonly settle: () => Promise<void>,
  ) {
    this.now = Temporal.Instant.fromEpochMilliseconds(clock.now().getTime()).toZonedDateTimeISO(zone);
  }

  date(day: number): string {
    return this.now.toPlainDate().add({ days: day }).toString();
  }

  instant(day: number, hour: number): string {
    return new Date(
      this.now.add({ days: day }).withPlainTime({ hour: Math.floor(hour), minute: (hour % 1) * 60 })
        .epochMilliseconds,
    ).toISOString();
  }

  goBackHours(hours: number): void {
    this.clock.set(new Date(this.now.epochMilliseconds - hours * HOUR));
  }

  async upload(
    by: Friend,
    circle: DemoGroup,
    purpose: 'post' | 'flash',
    shot: Shot,
    upright: boolean,
  ): Promise<string> {
    const form = new FormData();
    const picture = await drawPicture(
      shot,
      ++this.picturesDrawn,
      upright ? 900 : 1400,
      upright ? 1200 : 1000,
    );
    form.set('file', new Blob([new Uint8Array(picture)]), 'photo.jpg');
    const query = { groupId: this.groups[circle].id, purpose };
    return (await this.clients[by].call(mediaApi.upload, { query, body: form })).id;
  }
}
