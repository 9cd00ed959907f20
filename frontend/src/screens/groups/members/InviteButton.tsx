import type { Group } from '@porchlight/common/contracts/groups';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useInviteSharing } from './useInviteSharing';

export function InviteButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { share, copy } = useInviteSharing(group);
  return <IconButton glyph={UserRoundPlus} label={t('groups.invite.title')} onPress={share ?? copy} />;
}
