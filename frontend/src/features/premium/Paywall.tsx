import type { PremiumStatus } from '@porchlight/common/contracts/premium';
import { DAY, MINUTE } from '@porchlight/common/durations';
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
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';
import { LegalLinks } from '../account/LegalLinks';
import { usePaywall } from './openPaywall';
import { PurchaseOptions } from './PurchaseOptions';
import { TierComparison } from './TierComparison';

/** The tier's name, and a line on how long it lasts. */
export function usePremiumSummary(status: PremiumStatus | undefined): { name: string; term: string } {
  const { t } = useTranslation();
  const dates = useDates();
  // useNow rounds down, which would make a new 7-day trial a little over seven days long.
  const now = useNow() + 2 * MINUTE;
  if (!status) return { name: t('premium.title'), term: t('premium.seeWhatItAdds') };
  const { kind, endsAt, renews } = status;
  const name = t(`premium.tiers.${kind === 'granted' ? 'paid' : kind}`);
  if (kind === 'free') return { name, term: t('premium.seeWhatItAdds') };
  if (!endsAt) return { name, term: t('premium.noEnd') };
  const count = Math.max(1, Math.ceil((Date.parse(endsAt) - now) / DAY));
  const end = t(renews ? 'premium.renewsOn' : 'premium.endsOn', { date: dates.date(endsAt) });
  return { name, term: `${t('premium.daysLeft', { count })} · ${end}` };
}

function PremiumBanner({ status }: { status: PremiumStatus }): ReactNode {
  const { name, term } = usePremiumSummary(status);
  return <Banner tone="good" icon={BadgeCheck} title={name} text={term} />;
}

const close = (): void => usePaywall.setState({ open: false });

/** Draws what `openPaywall` asks for. It closes by itself when the tier improves, from here or elsewhere. */
export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const { open, reason, settle } = usePaywall();
  const client = useQueryClient();
  const billing = useBilling();
  const status = usePremiumStatus().data;
  const isPremium = useMe().data?.isPremium ?? false;

  const held = isPremium ? status?.kind : 'free';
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

  const canBuy = !status || status.kind === 'free' || (status.kind === 'trial' && !status.renews);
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
      {status && status.kind !== 'free' && <PremiumBanner status={status} />}
      {canBuy &&
        (billing ? (
          <PurchaseOptions billing={billing} />
        ) : (
          <Banner icon={Info} text={t('premium.noStore')} />
        ))}
      {status?.renews && (
        <Text variant="meta" centred>
          {t('premium.howToCancel')}
        </Text>
      )}
      <LegalLinks />
    </Sheet>
  );
}

const styles = StyleSheet.create({ pitch: { flex: 1 } });
