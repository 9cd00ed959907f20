import type { Group } from '@porchlight/common/contracts/groups';
import { invitePath } from '@porchlight/common/rules/links';
import { copyText } from '../../../components/copyText';
import { showFault } from '../../../components/feedback';
import { useDevice } from '../../../contexts/device';
import { useWords } from '../../../contexts/words';

interface InviteSharing {
  copy(): void;
  /** Left out where the device has no share sheet. */
  share?(): void;
}

export function useInviteSharing({ name, inviteCode }: Group): InviteSharing {
  const { t } = useWords();
  const { serverUrl, share } = useDevice();
  const link = serverUrl + invitePath(inviteCode);
  return {
    copy: () => copyText(link, t('groups.invite.copied')),
    share: share && (() => share(t('groups.invite.message', { name, link })).catch(showFault)),
  };
}
