import { SessionProvider, useSessionState } from '@porchlight/frontend/src/contexts/session';
import { useStoredCache } from '@porchlight/frontend/src/services/storedCache';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Providers } from '../support/Providers';

const stored = () => AsyncStorage.getItem('user/mo/cache');

async function withWaitingWrite() {
  const session = { userId: 'mo', token: 'secret' };
  const { result } = renderHook(() => ({ ...useSessionState(), options: useStoredCache(session) }), {
    wrapper: ({ children }) => (
      <Providers>
        <SessionProvider initial={session}>{children}</SessionProvider>
      </Providers>
    ),
  });
  const onChange = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['groups'], ['Lake crew']);
  await persistQueryClientSave({ ...result.current.options, queryClient });
  return { end: result.current.end, leaveApp: () => act(async () => onChange('background')) };
}

test('what was seen a moment before leaving the app is stored at once', async () => {
  const { leaveApp } = await withWaitingWrite();
  expect(await stored()).toBeNull();
  await leaveApp();
  expect(await stored()).toContain('Lake crew');
});

test('a write that was waiting when the session ended never lands', async () => {
  const { end, leaveApp } = await withWaitingWrite();
  await act(() => end('signedOut'));
  await leaveApp();
  expect(await stored()).toBeNull();
});
