import type { Group } from '@porchlight/common/contracts/groups';
import { invitePath } from '@porchlight/common/rules/links';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';

interface InviteSharing {
  copy(): void;
  /** Left out where the device has no share sheet. */
  share?(): void;
}

export function useInviteSharing({ name, inviteCode }: Group): InviteSharing {
  const { t } = useTranslation();
  const { serverUrl, share } = useDevice();
  const link = serverUrl + invitePath(inviteCode);
  const reportFailure = (): void => showToast(t('errors.deviceFault'));
  return {
    copy: () =>
      setStringAsync(link).then(
        (copied) => (copied ? showToast(t('groups.invite.copied')) : reportFailure()),
        reportFailure,
      ),
    share: share && (() => share(t('groups.invite.message', { name, link })).catch(reportFailure)),
  };
}
