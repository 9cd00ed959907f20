import { SECOND } from '@porchlight/common/durations';
import { showNotice } from '@porchlight/frontend/src/device/phone/notices';
import type { PushReceiver } from '@porchlight/frontend/src/device/pushReceiver';
import { call } from '@porchlight/frontend/src/services/api';
import { translator } from '@porchlight/frontend/src/utils/language';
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
      const channel = { id: 'news', name: translator.t('inbox.settings.title') };
      for (const { text, path } of pushes)
        await showNotice({
          title: translator.t('general.appName'),
          body: text,
          path: `/app/${path}`,
          channel,
        });
    }
    const timer = setInterval(() => showNewPushes().catch(() => undefined), 3 * SECOND);
    return () => clearInterval(timer);
  },
};
