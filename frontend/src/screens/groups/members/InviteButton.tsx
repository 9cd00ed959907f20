import type { Group } from '@porchlight/common/contracts/groups';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useWords } from '../../../contexts/words';
import { useInviteSharing } from './useInviteSharing';

export function InviteButton({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const { share, copy } = useInviteSharing(group);
  return <IconButton glyph={UserRoundPlus} label={t('groups.invite.title')} onPress={share ?? copy} />;
}
