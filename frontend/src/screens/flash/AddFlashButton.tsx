import type { Group } from '@porchlight/common/contracts/groups';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../contexts/words';
import { useOnline } from '../../utils/online';
import { useShareFlash } from './useShareFlash';

export function AddFlashButton({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  const share = useShareFlash(group.id);
  return <IconButton glyph={Plus} label={t('flash.add')} disabled={!isOnline} onPress={share} />;
}
