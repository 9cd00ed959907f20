import type { PushBatch, PushGateway } from '@porchlight/backend/gateways/push';

export interface LoggedPush {
  userId: string;
  text: string;
  batch: PushBatch;
}

/** The local push gateway. The dev app reads its log and shows each entry as a notification. */
export class PushLog implements PushGateway {
  readonly tokens = new Set<string>();
  readonly pushes: LoggedPush[] = [];

  async register(token: string): Promise<void> {
    this.tokens.add(token);
  }

  async deliver(userId: string, text: string, batch: PushBatch): Promise<void> {
    this.pushes.push({ userId, text, batch });
  }
}
