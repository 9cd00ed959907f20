import { personalColour } from '@porchlight/common/contracts/groups';
import type { OptionTime, Poll } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import type { TFunction } from 'i18next';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openAddress } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../contexts/device';
import { usePalette } from '../../../contexts/palette';
import { describeOption } from '../../../features/meetups/optionLabels';
import { useGroup } from '../../../services/groups';
import { entryInks } from '../../../theme/entryInks';
import { radius, space, struckThrough, TOUCH_SIZE } from '../../../theme/scales';
import { describeDaysUntil, useDates } from '../../../utils/dates';
import { findLinks } from '../../../utils/findLinks';
import { joinFacts } from '../../../utils/text';
import type { Stage } from '../pollStatus';

function describeWait(option: OptionTime, now: number, t: TFunction): string {
  const { from } = spanOfOption(option);
  return from <= now ? t('meetup.now') : describeDaysUntil(from, now, t);
}

interface Props {
  poll: Pick<Poll, 'groupId' | 'title'>;
  option: OptionTime & { place: string };
  stage: Stage;
  now: number;
}

/** What, when and where, in the group's colour. */
export function MeetupCover({ poll, option, stage, now }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { mapSearchUrl } = useDevice();
  const group = useGroup(poll.groupId).data;
  const isOver = stage === 'past' || stage === 'cancelled';
  const inks = entryInks(usePalette(), group?.colour ?? personalColour);
  const { backgroundColor, color } = isOver ? inks.past : inks.solid;
  const { place } = option;

  function openPlace(): void {
    // A name such as "Brot.de" only looks like a link.
    const link = findLinks(place).find(({ start }) => place.startsWith('http', start));
    openAddress(link?.href ?? mapSearchUrl + encodeURIComponent(place));
  }

  return (
    <View style={[styles.cover, { backgroundColor }]}>
      <Row spread wrap>
        <Text variant="label" style={[styles.words, { color }]}>
          {joinFacts(group?.name, !isOver && describeWait(option, now, t))}
        </Text>
        <Text variant="meta" style={{ color }}>
          {t(isOver ? `meetups.${stage}` : 'meetups.confirmed')}
        </Text>
      </Row>
      <ScreenTitle variant="title" selectable style={[{ color }, stage === 'cancelled' && struckThrough]}>
        {poll.title}
      </ScreenTitle>
      <Row style={styles.when}>
        <Icon icon={CalendarDays} size={18} colour={color} />
        <Text style={[styles.words, { color }]}>{describeOption(option, dates, t)}</Text>
      </Row>
      {!!place && (
        <Touchable label={t('meetup.openPlace', { place })} onPress={openPlace} style={styles.place}>
          <Icon icon={MapPin} size={18} colour={color} />
          <Text style={[styles.words, { color }]}>{place}</Text>
          <Icon icon={ArrowUpRight} size={16} colour={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { padding: space.md, borderRadius: radius.lg },
  when: { marginTop: 6 },
  words: { flexShrink: 1 },
  place: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 11,
    marginTop: -space.xs,
    marginBottom: -11,
    borderRadius: radius.sm,
  },
});
