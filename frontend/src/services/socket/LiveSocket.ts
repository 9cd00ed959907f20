import type { ChatReceipt, ClientFrame, ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { Backoff } from '../../utils/Backoff';

interface Wiring {
  open(): WebSocket;
  onFrame(frame: ServerFrame): void;
  /** Nothing came back in time, so the network is probably gone. */
  onSilent(): void;
  /** It closed before saying hello. A socket does not tell whether the server or the session is at fault. */
  onTurnedAway(): void;
}

const usualTiming = { pingAfter: 12 * SECOND, answerWithin: 8 * SECOND, longestRetry: 10 * SECOND };

/** Keeps one socket open: it pings when all is quiet, and replaces a socket that closes or goes silent. */
export class LiveSocket {
  private socket?: WebSocket;
  private isGreeted = false;
  private isOwedAnswer = false;
  private watchdog?: ReturnType<typeof setTimeout>;
  private readonly retries: Backoff;
  private readonly awaited = new Map<string, (receipt?: ChatReceipt) => void>();

  constructor(
    private readonly wiring: Wiring,
    private readonly timing = usualTiming,
  ) {
    this.retries = new Backoff(timing.longestRetry);
  }

  /** Connects without waiting, or tests the socket that is there. */
  wake(): void {
    if (this.isGreeted) return this.send({ type: 'ping' });
    if (this.socket) return;
    this.retries.reset();
    this.connect();
  }

  stop(): void {
    this.retries.reset();
    this.hangUp();
  }

  /** Gives undefined when there is no connection, or it is lost before the receipt. */
  async sendChat(frame: Extract<ClientFrame, { type: 'chat:send' }>): Promise<ChatReceipt | undefined> {
    if (!this.isGreeted) return undefined;
    this.send(frame);
    return new Promise((resolve) => this.awaited.set(frame.clientId, resolve));
  }

  private connect(): void {
    this.socket = this.wiring.open();
    this.socket.onmessage = ({ data }) => this.hear(JSON.parse(String(data)) as ServerFrame);
    this.socket.onclose = () => this.replace(this.isGreeted ? undefined : this.wiring.onTurnedAway);
    this.expectAnswer();
  }

  private send(frame: ClientFrame): void {
    if (this.socket?.readyState === this.socket?.OPEN) this.socket?.send(JSON.stringify(frame));
    this.expectAnswer();
  }

  private expectAnswer(): void {
    if (this.isOwedAnswer) return;
    this.isOwedAnswer = true;
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.replace(this.wiring.onSilent), this.timing.answerWithin);
  }

  private hear(frame: ServerFrame): void {
    this.isOwedAnswer = false;
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.send({ type: 'ping' }), this.timing.pingAfter);
    if (frame.type === 'hello') {
      this.isGreeted = true;
      this.retries.reset();
    } else if (frame.type === 'chat:ack' || frame.type === 'chat:refused') {
      this.awaited.get(frame.clientId)?.(frame);
      this.awaited.delete(frame.clientId);
    }
    this.wiring.onFrame(frame);
  }

  private replace(report?: () => void): void {
    this.hangUp();
    this.retries.schedule(() => this.connect());
    report?.();
  }

  private hangUp(): void {
    clearTimeout(this.watchdog);
    if (this.socket) {
      // A dead connection may take minutes to report its close, so nothing waits for that.
      this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isGreeted = this.isOwedAnswer = false;
    this.awaited.forEach((resolve) => resolve());
    this.awaited.clear();
  }
}
