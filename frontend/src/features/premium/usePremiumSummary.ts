import type { PremiumStatus } from '@porchlight/common/contracts/premium';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';

/** A plan's name, and a line on how long it lasts. */
export function usePremiumSummary(plan: PremiumStatus | undefined): { name: string; term: string } {
  const { t } = useTranslation();
  const dates = useDates();
  // useNow rounds down, which would make a new 7-day trial a little over seven days long.
  const now = useNow() + 2 * MINUTE;
  if (!plan) return { name: t('premium.title'), term: t('premium.seeWhatItAdds') };
  const { kind, endsAt, renews } = plan;
  const name = t(`premium.tiers.${kind === 'granted' ? 'paid' : kind}`);
  if (kind === 'free') return { name, term: t('premium.seeWhatItAdds') };
  if (!endsAt) return { name, term: t('premium.noEnd') };
  const count = Math.max(1, Math.ceil((Date.parse(endsAt) - now) / DAY));
  const end = t(renews ? 'premium.renewsOn' : 'premium.endsOn', { date: dates.date(endsAt) });
  return { name, term: `${t('premium.daysLeft', { count })} · ${end}` };
}
