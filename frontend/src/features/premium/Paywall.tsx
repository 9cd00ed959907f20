import type { PremiumStatus } from '@porchlight/common/contracts/premium';
import { useQueryClient } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/feedback';
import { Lantern } from '../../components/Lantern';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { refresh } from '../../services/client/queries';
import { useMe } from '../../services/me';
import { useBilling, usePremiumStatus } from '../../services/premium';
import { space } from '../../theme/scales';
import { usePaywall } from './openPaywall';
import { PurchaseOptions } from './PurchaseOptions';
import { TierComparison } from './TierComparison';
import { usePremiumSummary } from './usePremiumSummary';

function PremiumBanner({ plan }: { plan: PremiumStatus }): ReactNode {
  const { name, term } = usePremiumSummary(plan);
  return <Banner tone="good" icon={BadgeCheck} title={name} text={term} />;
}

const close = (): void => usePaywall.setState({ open: false });

/** Draws what `openPaywall` asks for. It closes by itself when the plan improves, from here or elsewhere. */
export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const { open, reason, settle } = usePaywall();
  const client = useQueryClient();
  const billing = useBilling();
  const plan = usePremiumStatus().data;
  const isPremium = useMe().data?.isPremium ?? false;

  const held = isPremium ? plan?.kind : 'free';
  const heldBefore = useRef(held);
  useEffect(() => {
    if (open && held && held !== 'free' && held !== heldBefore.current) {
      close();
      showToast(t('premium.welcome'));
    }
    heldBefore.current = held;
  }, [open, held, t]);
  useEffect(() => close, []);
  // A refusal from the server may be the first news of a lapse.
  useEffect(() => {
    if (open) void refresh(client, ['me']);
  }, [open, client]);

  const canBuy = !plan || plan.kind === 'free' || (plan.kind === 'trial' && !plan.renews);
  return (
    <Sheet
      open={open}
      onClose={close}
      onGone={() => settle?.(isPremium)}
      title={t('premium.title')}
      gap={space.md}
    >
      <Row gap={14}>
        <Lantern size={64} />
        <Text style={styles.pitch}>{t(`premium.reasons.${reason}`)}</Text>
      </Row>
      <TierComparison reason={reason} />
      {plan && plan.kind !== 'free' && <PremiumBanner plan={plan} />}
      {canBuy &&
        (billing ? (
          <PurchaseOptions billing={billing} />
        ) : (
          <Banner icon={Info} text={t('premium.noStore')} />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ pitch: { flex: 1 } });
