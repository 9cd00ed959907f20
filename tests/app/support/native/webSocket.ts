const NodeSocket = require(require.resolve('ws/package.json').replace('package.json', 'index.js'));

/** A real socket. Like React Native's, it takes `{headers}` third, and throws no error that nobody hears. */
globalThis.WebSocket = class extends NodeSocket {
  constructor(...parts: unknown[]) {
    super(...parts);
    this.on('error', () => {});
  }
} as any;
