import type { OptionTime } from '@porchlight/common/contracts/polls';
import { clashesOf, spanOfOption } from '@porchlight/common/rules/clash';
import { bestCandidates } from '@porchlight/common/rules/freeTimes';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { confirm, showError, showToast } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { MonthOfDays } from '../../../features/calendar/DayPicker';
import { useEntriesOn } from '../../../services/calendar';
import { useShareFreeTimes, useSharing } from '../../../services/sharing';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { addDays, dayRangeOf, daysIn, firstDayOf, monthOf, useToday } from '../../../utils/days';
import { joinFacts } from '../../../utils/text';
import { firstDayOfOption, optionOf, type Setting } from './draftOptions';
import { useFreeCounts, type FreeCounts } from './useFreeCounts';

const SUGGESTIONS = 3;
const DAYS_SEARCHED = 28;
/** Friday, Saturday and Sunday. */
const WEEKEND = [5, 6, 0];

interface Props {
  groupId: string;
  /** The meetup that is being moved. */
  movedId?: string;
  /** The hours, or the number of days, that a picked day gets. */
  setting: Setting;
  picked: OptionTime[];
  /** The poll's other options, whose month shows first. */
  others?: OptionTime[];
  /** Suggestions come after this day. */
  closingDay?: string;
  onToggle(day: string): void;
  onSuggest?(days: string[]): void;
}

function SuggestChip({
  groupId,
  setting,
  others = [],
  firstDay,
  onSuggest,
}: Props & { firstDay: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const days = daysIn({ firstDay, lastDay: addDays(firstDay, DAYS_SEARCHED - 1) });
  const { freeAt } = useFreeCounts(groupId, days);
  const { entries: mine, knownDays } = useEntriesOn(days);

  const optionOn = (day: string): OptionTime => optionOf({ id: day, day }, setting);

  function suggest(): void {
    if (days.some((day) => !knownDays.has(day) || freeAt(optionOn(day)) === undefined))
      return showToast(t('sharing.free.unchecked'));
    const candidates = days.flatMap((day) => {
      const option = optionOn(day);
      // My own calendar counts even if I share none of it.
      if (clashesOf(option, mine).length > 0) return [];
      return {
        day,
        ...spanOfOption(option),
        free: freeAt(option) ?? 0,
        isWeekend: WEEKEND.includes(dayjs(day).day()),
      };
    });
    const best = bestCandidates(candidates, others.map(spanOfOption), SUGGESTIONS).map(({ day }) => day);
    if (best.length === 0) return showToast(t('sharing.free.noneFound'));
    const names = [...best].sort().map((day) => dates.date(day).replaceAll(' ', '\u00A0'));
    showToast(t('sharing.free.suggested', { dates: joinFacts(...names) }));
    onSuggest?.(best);
  }

  return (
    <Chip
      label={t('sharing.free.suggest')}
      leading={<Icon icon={Sparkles} size={15} tone="accent" />}
      onPress={suggest}
    />
  );
}

function ShareChip({ groupId }: Pick<Props, 'groupId'>): ReactNode {
  const { t } = useTranslation();
  const sharedWith = useSharing().data?.freeTimeGroupIds;
  const { mutate } = useShareFreeTimes(groupId);

  async function share(): Promise<void> {
    const question = {
      title: t('sharing.busy'),
      message: t('sharing.busyDetail'),
      action: t('sharing.free.shareMine'),
    };
    if (await confirm(question)) mutate(true, { onError: showError });
  }

  return (
    sharedWith &&
    !sharedWith.includes(groupId) && <Chip label={t('sharing.free.shareMine')} onPress={share} />
  );
}

function describeSharing({ members, sharing, isUnavailable }: FreeCounts, t: TFunction): string {
  if (isUnavailable) return t('sharing.free.unchecked');
  if (sharing === undefined) return '';
  if (sharing === 0) return t('sharing.free.nobodyShares');
  return sharing < members
    ? t('sharing.free.someShare', { count: sharing, members })
    : t('sharing.free.allShare');
}

/** A month to pick a poll's days from, each with how many friends are free at the chosen hours. */
export function OptionDayPicker(props: Props): ReactNode {
  const { groupId, movedId, setting, picked, others = [], closingDay = '', onToggle, onSuggest } = props;
  const { t } = useTranslation();
  const today = useToday();
  const chosen = picked.map(firstDayOfOption);
  const openAt = others.map(firstDayOfOption).find((day) => day >= today) ?? chosen[0];
  const [turnedTo, setMonth] = useState(openAt && monthOf(openAt));
  const month = turnedTo ?? monthOf(today);
  const counts = useFreeCounts(groupId, [firstDayOf(month)], movedId);
  const soonest = addDays(closingDay > today ? closingDay : today, 1);
  return (
    <View>
      <MonthOfDays
        month={month}
        onMonth={setMonth}
        chosen={chosen}
        ranges={picked
          .filter(({ days }) => days && days > 1)
          .map((option) => dayRangeOf(spanOfOption(option)))}
        earliest={today}
        noteOn={counts.sharing ? (day) => counts.noteOn(optionOf({ id: day, day }, setting)) : undefined}
        onToggle={onToggle}
      />
      {counts.members > 1 && (
        <Row wrap style={styles.sharing}>
          <Text variant="meta" style={styles.words}>
            {describeSharing(counts, t)}
          </Text>
          {!counts.isUnavailable && <ShareChip groupId={groupId} />}
          {!!counts.sharing && onSuggest && (
            <SuggestChip {...props} firstDay={month > monthOf(soonest) ? firstDayOf(month) : soonest} />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sharing: { minHeight: TOUCH_SIZE, marginTop: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
