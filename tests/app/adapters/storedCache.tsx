import { SessionProvider, useSessionState } from '@porchlight/frontend/src/contexts/session';
import { useStoredCache } from '@porchlight/frontend/src/services/client/storedCache';
import { blankDraft, listDrafts, saveDraft } from '@porchlight/frontend/src/services/stores/drafts';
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
  await act(async () => void end('signedOut'));
  await leaveApp();
  expect(await stored()).toBeNull();
});

test("the cache gives way to drafts in Android's 6 MB, and one too many is refused in words", async () => {
  const entries = (AsyncStorage as any).__INTERNAL_MOCK_STORAGE__;
  const setItem = jest.mocked(AsyncStorage.setItem);
  const unbounded = setItem.getMockImplementation()!;
  setItem.mockImplementation(async (key, text) => {
    if (Object.values({ ...entries, [key]: text }).join('').length > 6e6) throw new Error('SQLITE_FULL');
    await unbounded(key, text);
  });
  const saveLongDraft = () => saveDraft('mo', { ...blankDraft('lake'), title: 'a'.repeat(1.8e6) });
  try {
    await AsyncStorage.setItem('user/mo/cache', 'a'.repeat(1.9e6));
    for (let saved = 0; saved < 3; saved++) await saveLongDraft();
    await expect(saveLongDraft()).rejects.toMatchObject({ code: 'deviceFull' });
  } finally {
    setItem.mockImplementation(unbounded);
  }
  expect([await stored(), (await listDrafts('mo', 'lake')).length]).toEqual([null, 3]);
});
