import { DAY } from '@porchlight/common/durations';
import { plans } from '@porchlight/common/limits';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Billing } from '../../device/billing';
import {
  useIsPurchasePending,
  useOffer,
  usePremiumStatus,
  useStoreAction,
  type StoreAction,
} from '../../services/premium';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';

export function PurchaseOptions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const status = usePremiumStatus();
  const offer = useOffer(billing);
  const store = useStoreAction(billing);
  const isPending = useIsPurchasePending();
  const { trialDays } = plans.premium;
  const date = useDates().longDay(useNow() + trialDays * DAY);

  const price = offer.data && t(`premium.per.${offer.data.period}`, { price: offer.data.price });
  const hasTrial = !status.data?.trialUsed;
  const loadError = online && (offer.error ?? status.error);

  const buttonPropsFor = (action: StoreAction): Omit<ComponentProps<typeof Button>, 'label'> => {
    const loading = store.isPending && store.variables === action;
    const known = action === 'restore' || (price !== undefined && status.data !== undefined);
    return {
      loading,
      disabled: !online || !known || (store.isPending && !loading),
      onPress: () => store.mutate(action),
    };
  };

  return (
    <View style={styles.options}>
      {!online && <Banner icon={WifiOff} text={t('premium.offline')} />}
      <InlineError error={online && (store.error ?? loadError)} />
      {!!loadError && (
        <Button
          variant="quiet"
          label={t('general.retry')}
          onPress={() => Promise.all([offer.refetch(), status.refetch()])}
        />
      )}
      {hasTrial && !isPending && (
        <>
          <Button label={t('premium.startTrial', { days: trialDays })} {...buttonPropsFor('startTrial')} />
          <Text variant="meta" centred style={styles.terms}>
            {offer.data?.trialRenews
              ? t('premium.trialThen', { date, price })
              : t('premium.trialEnds', { date })}
          </Text>
        </>
      )}
      {isPending ? (
        <Banner
          icon={Hourglass}
          tone="good"
          title={t('premium.pending.title')}
          text={t('premium.pending.text')}
        />
      ) : (
        <Button
          variant={hasTrial ? 'outlined' : 'filled'}
          label={price ? t('premium.subscribeFor', { price }) : t('premium.subscribe')}
          {...buttonPropsFor('purchase')}
        />
      )}
      {!!price && !isPending && (
        <Text variant="meta" centred>{`${t('premium.renewal', { price })} ${t('premium.howToCancel')}`}</Text>
      )}
      <Button variant="plain" compact label={t('premium.restore')} {...buttonPropsFor('restore')} />
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm }, terms: { marginBottom: space.xs } });
