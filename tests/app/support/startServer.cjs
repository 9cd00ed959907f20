const { fork } = require('node:child_process');

/** The real server cannot load inside React Native's test environment, so it gets a process of its own. */
module.exports = async function startServer() {
  globalThis.serverProcess = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    globalThis.serverProcess.once('message', resolve);
    globalThis.serverProcess.once('exit', () => reject(new Error('The test server did not start.')));
  });
};
