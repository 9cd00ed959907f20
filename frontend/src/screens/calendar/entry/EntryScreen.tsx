import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { DAY } from '@porchlight/common/durations';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Icon, type IconComponent } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { LinkedText } from '../../../components/LinkedText';
import { Loaded } from '../../../components/Loaded';
import { MenuSheet } from '../../../components/MenuSheet';
import { Footer, Screen, ScrollBody } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { CopyToDaysSheet } from '../../../features/calendar/CopyToDaysSheet';
import { hoursOf, whenOf } from '../../../features/calendar/entryLabels';
import { useDeleteEvent } from '../../../features/calendar/eventActions';
import { useEntry, useGroupIdOfMeetup } from '../../../services/calendar';
import { paintOf } from '../../../theme/entryInks';
import { radius, space } from '../../../theme/scales';
import { dateFormats } from '../../../utils/dates';
import { lengthOf } from '../../../utils/days';
import { isMissing } from '../../../utils/errors';
import type { ScreenProps } from '../../../utils/routes';
import { useNow } from '../../../utils/serverClock';
import { isEditable, toShown, type ShownEntry } from '../../../utils/shownEntry';
import { GroupPickerSheet, useWritePost } from '../GroupPickerSheet';
import { EntryPosts } from './EntryPosts';
import { PersonalDetails } from './PersonalDetails';

function dateAndTimeOf(entry: ShownEntry, t: TFunction): [date: string, time: string] {
  const dates = dateFormats();
  const days = lengthOf(entry);
  if (entry.allDay && days === 1) return [dates.day(entry.from), t('calendar.allDay')];
  if (entry.allDay || entry.to - entry.from >= DAY)
    return [whenOf(entry, dates), t('calendar.entry.days', { count: days })];
  return [dates.day(entry.from), hoursOf(entry, dates)];
}

/** What, when and where, in the entry's colour. */
function EntryCover({ entry }: { entry: ShownEntry }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { backgroundColor, color } = paintOf(usePalette(), entry, now);
  const [date, time] = dateAndTimeOf(entry, t);
  const facts: [IconComponent, string][] = [
    [CalendarDays, date],
    [Clock, time],
    [MapPin, entry.place],
  ];
  return (
    <View style={[styles.cover, { backgroundColor }]}>
      <Text variant="label" style={{ color }}>
        {entry.followId
          ? t('follows.entry', { name: entry.calendarName ?? '' })
          : t('calendar.entry.personal')}
      </Text>
      <ScreenTitle variant="title" selectable style={{ color }}>
        {entry.title}
      </ScreenTitle>
      <View style={styles.facts}>
        {facts.map(
          ([icon, text], index) =>
            !!text && (
              <View key={index} style={styles.fact}>
                <View style={styles.icon}>
                  <Icon icon={icon} size={18} colour={color} />
                </View>
                <LinkedText text={text} selectable style={[styles.words, { color }]} />
              </View>
            ),
        )}
      </View>
    </View>
  );
}

function PersonalActions({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteEvent(entry, () => navigation.isFocused() && navigation.goBack());
  const [sheet, setSheet] = useState<'menu' | 'copy'>();
  const close = (): void => setSheet(undefined);
  const { id, occurrenceStart } = entry;

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('general.more')} onPress={() => setSheet('menu')} />
      <MenuSheet
        open={sheet === 'menu'}
        onClose={close}
        title={entry.title}
        items={[
          {
            icon: Copy,
            label: t('calendar.entry.duplicate'),
            onPress: () => navigation.navigate('EventEditor', { copyOf: id, occurrenceStart }),
          },
          { icon: CalendarPlus, label: t('calendar.entry.copyToDays'), onPress: () => setSheet('copy') },
          isEditable(entry) && {
            icon: Trash,
            label: t('general.delete'),
            danger: true,
            onPress: deletion.start,
          },
        ]}
      />
      <CopyToDaysSheet entry={entry} open={sheet === 'copy'} onClose={close} />
    </>
  );
}

/** Edit leads until the event is past, and writing about it leads from then on. */
function EntryFooter({ entry, onWrite }: { entry: ShownEntry; onWrite(entry: ShownEntry): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, occurrenceStart } = entry;
  const edit = {
    icon: Pencil,
    label: t('general.edit'),
    onPress: () => navigation.navigate('EventEditor', { eventId, occurrenceStart }),
  };
  const write = { icon: BookOpen, label: t('calendar.write.action'), onPress: () => onWrite(entry) };
  const [leading, other] = entry.to <= useNow() || !isEditable(entry) ? [write, edit] : [edit, write];
  return (
    <Footer style={styles.footer}>
      <Button {...leading} style={styles.leading} />
      {isEditable(entry) && (
        <Button variant="quiet" label={other.label} onPress={other.onPress} style={styles.other} />
      )}
    </Footer>
  );
}

function EventScreen({ navigation, route: { params } }: ScreenProps<'Entry'>): ReactNode {
  const query = useEntry(params);
  const [write, groupQuestion] = useWritePost();
  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        {query.data?.kind === 'personal' && !isMissing(query.error) && <PersonalActions entry={query.data} />}
      </Header>
      <Loaded query={query} skeleton={[160, 56, 100]}>
        {(entry) => (
          <>
            <ScrollBody gap={space.gutter}>
              <EntryCover entry={toShown(entry)} />
              <PersonalDetails entry={entry} />
              <EntryPosts
                repeats={entry.repeats}
                kind={params.kind}
                entryId={entry.id}
                occurrenceStart={entry.occurrenceStart}
              />
            </ScrollBody>
            <EntryFooter entry={toShown(entry)} onWrite={write} />
          </>
        )}
      </Loaded>
      <GroupPickerSheet {...groupQuestion} />
    </Screen>
  );
}

/** Posts, reminders and older links name a meetup by its calendar entry. */
function MeetupRedirect({ navigation, route: { params } }: ScreenProps<'Entry'>): ReactNode {
  const query = useGroupIdOfMeetup(params);
  const groupId = query.data;
  useEffect(() => {
    if (groupId) navigation.replace('Poll', { groupId, pollId: params.entryId });
  }, [navigation, groupId, params.entryId]);
  return (
    <Screen>
      <Header onBack={navigation.goBack} />
      <Loaded query={query} skeleton={[140, 44, 120]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

export function EntryScreen(props: ScreenProps<'Entry'>): ReactNode {
  return props.route.params.kind === 'meetup' ? <MeetupRedirect {...props} /> : <EventScreen {...props} />;
}

const styles = StyleSheet.create({
  cover: { gap: 2, padding: space.gutter, borderRadius: radius.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm, marginTop: 12 },
  fact: { maxWidth: '100%', flexDirection: 'row', gap: space.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  leading: { flexGrow: 4, maxWidth: '100%' },
  other: { flexGrow: 1, maxWidth: '100%' },
  icon: { paddingTop: 2 },
  words: { flexShrink: 1 },
});
