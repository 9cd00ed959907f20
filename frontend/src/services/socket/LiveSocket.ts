import type { ChatReceipt, ClientFrame, ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { Backoff } from '../../utils/Backoff';
import { Listeners } from '../../utils/listeners';

interface SocketOptions {
  open(): WebSocket;
  onFrame(frame: ServerFrame): void;
  /** Nothing came back in time, so the network is probably gone. */
  onSilent(): void;
  /** It never said hello. A socket does not tell whether the server, a firewall or the session is at fault. */
  onRejected(): void;
}

const usualTiming = { pingAfter: 12 * SECOND, answerWithin: 8 * SECOND, maxRetryDelay: 10 * SECOND };

/** Keeps one socket open: it pings when all is quiet, and replaces a socket that closes or goes silent. */
export class LiveSocket {
  /** From the server's hello until the socket is lost. */
  isReady = false;
  private socket?: WebSocket;
  private isAwaitingReply = false;
  private watchdog?: ReturnType<typeof setTimeout>;
  private readonly retries: Backoff;
  private readonly awaited = new Map<string, (receipt?: ChatReceipt) => void>();

  constructor(
    private readonly options: SocketOptions,
    private readonly timing = usualTiming,
  ) {
    this.retries = new Backoff(timing.maxRetryDelay);
  }

  /** Connects without waiting, or tests the socket that is there. */
  wake(): void {
    if (this.isReady) return this.send({ type: 'ping' });
    if (this.socket) return;
    this.retries.reset();
    this.connect();
  }

  stop(): void {
    this.retries.reset();
    this.disconnect();
  }

  /** Gives undefined when there is no connection, or it is lost before the receipt. */
  async sendChat(frame: Extract<ClientFrame, { type: 'chat:send' }>): Promise<ChatReceipt | undefined> {
    if (!this.isReady) return undefined;
    this.send(frame);
    return new Promise((resolve) => this.awaited.set(frame.clientId, resolve));
  }

  private connect(): void {
    this.socket = this.options.open();
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(String(data)) as ServerFrame);
    this.socket.onclose = () => this.replace(this.isReady ? undefined : this.options.onRejected);
    this.expectAnswer();
  }

  private send(frame: ClientFrame): void {
    if (this.socket?.readyState === this.socket?.OPEN) this.socket?.send(JSON.stringify(frame));
    this.expectAnswer();
  }

  private expectAnswer(): void {
    if (this.isAwaitingReply) return;
    this.isAwaitingReply = true;
    clearTimeout(this.watchdog);
    const report = this.isReady ? this.options.onSilent : this.options.onRejected;
    this.watchdog = setTimeout(() => this.replace(report), this.timing.answerWithin);
  }

  private handleFrame(frame: ServerFrame): void {
    this.isAwaitingReply = false;
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.send({ type: 'ping' }), this.timing.pingAfter);
    if (frame.type === 'hello') {
      this.isReady = true;
      this.retries.reset();
    } else if (frame.type === 'chat:ack' || frame.type === 'chat:refused') {
      this.awaited.get(frame.clientId)?.(frame);
      this.awaited.delete(frame.clientId);
    }
    this.options.onFrame(frame);
  }

  private replace(report?: () => void): void {
    this.disconnect();
    this.retries.schedule(() => this.connect());
    report?.();
  }

  private disconnect(): void {
    clearTimeout(this.watchdog);
    if (this.socket) {
      // A dead connection may take minutes to report its close, so nothing waits for that.
      this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isReady = this.isAwaitingReply = false;
    this.awaited.forEach((resolve) => resolve());
    this.awaited.clear();
  }
}

/** Every frame from the server, after the cache has taken it in. */
export const { add: onFrame, emit: emitFrame } = new Listeners<ServerFrame>();
