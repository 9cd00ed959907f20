import type { Poll } from '@porchlight/common/contracts/polls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useSession } from '../../../contexts/session';
import { userKey } from '../../../utils/userStorage';

/** What was left in a poll's message box, and a way to keep what is there now. */
export function useTypedText({ id, groupId }: Poll): [left: string, keep: (text: string) => void] {
  const key = userKey(useSession().userId, `typed/${groupId}/${id}`);
  const [left, setLeft] = useState('');
  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (text) => setLeft(text ?? ''),
      () => undefined,
    );
  }, [key]);
  // If the device is full, the text is still in the box.
  const keep = (text: string): void =>
    void (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(() => undefined);
  return [left, keep];
}
