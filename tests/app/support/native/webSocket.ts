const NodeSocket = require(require.resolve('ws/package.json').replace('package.json', 'index.js'));

export const mockSockets = { areCut: false, open: new Set<any>() };

/** A real socket. Like React Native's, it takes `{headers}` third, and throws no error that nobody hears. */
globalThis.WebSocket = class extends NodeSocket {
  constructor(...parts: unknown[]) {
    super(...parts);
    this.on('error', () => {});
    this.on('close', () => mockSockets.open.delete(this));
    mockSockets.open.add(this);
    if (mockSockets.areCut) this.terminate();
  }

  /** Android's module ignores a socket that is not open yet. */
  close() {
    if (process.env.EXPO_OS !== 'android' || this.readyState !== this.CONNECTING) super.close();
  }
} as any;
