import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { StartupError } from '@porchlight/backend/settings';

interface Options {
  port: number;
  serverUrl: string;
  onNetwork: boolean;
}

export interface Expo {
  /** Resolves once the browser app has been bundled. */
  ready(): Promise<void>;
  stop(): Promise<void>;
}

export function startExpo({ port, serverUrl, onNetwork }: Options): Expo {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [cli, 'start', '--dev-client', '--port', String(port), onNetwork ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        NODE_OPTIONS: '',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Otherwise the screens past sign-in would be bundled only then, while the user waits.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
      },
    },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  const origin = `http://localhost:${port}`;

  return {
    async ready() {
      let page: Response | undefined;
      while (!page?.ok) {
        if (child.exitCode !== null) throw new StartupError('Expo stopped before the app was ready.');
        page = await setTimeout(300).then(() => fetch(`${origin}/app/`).catch(() => undefined));
      }
      const script = (await page.text()).match(/src="([^"]+\.bundle[^"]*)"/)?.[1];
      const bundle = await fetch(origin + script);
      await bundle.arrayBuffer();
      if (!bundle.ok) throw new StartupError('The app could not be bundled. Expo says why above.');
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
