import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { phoneReminders } from '@porchlight/frontend/src/device/phone/notices';
import { connectApi } from '@porchlight/frontend/src/services/client/api';
import { registerPushToken } from '@porchlight/frontend/src/services/notifications';
import { DeviceEventEmitter } from 'react-native';
import { localPush } from '../../../dev/app/localPush';
import { optionIn } from '../../support/polls';
import { mockNotices } from '../support/native/notifee';
import { askServer, signUp } from '../support/signUp';

test("a push in the dev server's log shows once as a notification, and a tap opens its screen", async () => {
  const [mo, kai] = [await signUp('Mo'), await signUp('Kai')];
  const { id, inviteCode } = await mo.call(groupsApi.create, { body: { name: 'Lake crew' } });
  connectApi({ serverUrl: process.env.TEST_SERVER_URL!, token: mo.token, onRefused() {} });
  const [onToken, onOpen] = [jest.fn(), jest.fn()];
  const timers = jest.spyOn(globalThis, 'setInterval');
  localPush.start({ onToken, onOpen })();
  const [readLog] = timers.mock.lastCall!;
  timers.mockRestore();
  await Promise.all([registerPushToken(onToken.mock.lastCall[0]), readLog()]);

  await kai.call(groupsApi.join, { body: { inviteCode } });
  const poll = await kai.call(pollsApi.create, {
    body: { groupId: id, title: 'Picnic', options: [optionIn(3)] },
  });
  await askServer('catch-up');
  await readLog();
  await readLog();

  expect(mockNotices.shown).toMatchObject([{ title: 'Porchlight', body: expect.stringContaining('Picnic') }]);
  const stopListening = phoneReminders.onOpen(onOpen);
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: 1,
    detail: { notification: mockNotices.shown[0] },
  });
  stopListening();
  expect(onOpen.mock.calls).toEqual([[`/app/groups/${id}/polls/${poll.id}`]]);
});
