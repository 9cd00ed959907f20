import { SECOND } from '@porchlight/common/durations';
import { appPath } from '@porchlight/common/rules/screenPaths';
import type { PushReceiver } from '@porchlight/frontend/src/device/Device';
import { showNotice } from '@porchlight/frontend/src/device/phone/notices';
import { call } from '@porchlight/frontend/src/services/client/api';
import { i18n } from '@porchlight/frontend/src/utils/i18n';
import { randomUUID } from 'expo-crypto';
import { readPushLog } from './pushLogApi';

/** Stands in for a push service on phones: it reads the server's push log and shows each entry through notifee. */
export const localPush: PushReceiver = {
  start({ onToken }) {
    onToken(randomUUID());
    let from: number | undefined;
    async function showNewPushes(): Promise<void> {
      const { next, pushes } = await call(readPushLog, { query: { from } });
      from = next;
      const channel = { id: 'news', name: i18n.t('inbox.settings.title') };
      for (const { text, path } of pushes)
        await showNotice({
          title: i18n.t('general.appName'),
          body: text,
          path: appPath(path),
          channel,
        });
    }
    const timer = setInterval(() => showNewPushes().catch(() => undefined), 3 * SECOND);
    return () => clearInterval(timer);
  },
};
