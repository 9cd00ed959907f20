import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';
import { offerPremium } from '../../features/paywall/offerPremium';
import { usePlanWords } from '../../features/paywall/usePlanWords';
import { useBilling, usePlan } from '../../services/premium';
import { RestoreRow } from './RestoreRow';

export function SubscriptionCard(): ReactNode {
  const { t } = useWords();
  const billing = useBilling();
  const plan = usePlan().data;
  const { name, term } = usePlanWords(plan);
  return (
    <SettingsCard
      caption={t('settings.subscription')}
      footnote={plan?.renews ? t('settings.cancelInStore') : undefined}
    >
      <SettingsRow glyph={Sparkles} label={name} detail={term} onPress={() => offerPremium('settings')} />
      {billing && <RestoreRow billing={billing} />}
    </SettingsCard>
  );
}
