import { appPath } from '@porchlight/common/rules/screenPaths';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useWrite } from '../../services/client/useWrite';
import { registerPushToken } from '../../services/notifications';

/** Registers this device for pushes, in a build that has them, and opens the ones that are tapped. */
export function usePush(): void {
  const { push } = useDevice();
  const linkTo = useLinkTo();
  const { mutate } = useWrite({ mutationFn: registerPushToken, networkMode: 'online', retry: 5 });
  useEffect(
    () => push?.start({ onToken: mutate, onOpen: (path) => linkTo(appPath(path)) }),
    [push, mutate, linkTo],
  );
}
