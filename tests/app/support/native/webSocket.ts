// A real socket. Like React Native's, it takes `{headers}` as a third argument.
globalThis.WebSocket = require(require.resolve('ws/package.json').replace('package.json', 'index.js'));
