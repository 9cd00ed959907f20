import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { showToast } from '../../components/feedback';
import { SettingsRow } from '../../components/SettingsRow';
import { Spinner } from '../../components/Spinner';
import { useWords } from '../../contexts/words';
import type { Billing } from '../../device/billing';
import { useStoreAction } from '../../services/premium';
import { describeFault } from '../../utils/faults';
import { useOnline } from '../../utils/online';

export function RestoreRow({ billing }: { billing: Billing }): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  const store = useStoreAction(billing);
  const restore = (): void =>
    store.mutate('restore', {
      onSettled: (_, error) => showToast(error ? describeFault(error) : t('premium.restored')),
    });
  return (
    <SettingsRow
      glyph={RotateCcw}
      label={t('premium.restore')}
      disabled={!online || store.isPending}
      trailing={store.isPending ? <Spinner /> : null}
      onPress={restore}
    />
  );
}
