import { personalColour } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { Sheet, useAfterSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { themedStyles, usePalette } from '../../contexts/palette';
import { useFollows } from '../../services/follows';
import { useGroups } from '../../services/groups';
import { toggled, useCalendarChoice } from '../../services/stores/calendarChoices';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';

/** Everything that the calendar shows, by the ids that `useFilters` gives its entries. */
function useSources(): { id: string; name: string; colour: string; detail?: string }[] {
  const { t } = useTranslation();
  const palette = usePalette();
  const [showsPhone] = useCalendarChoice('showsPhoneCalendars');
  const follows = useFollows().data ?? [];
  const groups = useGroups().data ?? [];
  return [
    { id: 'personal', name: t('calendar.filters.personal'), colour: personalColour },
    ...follows.map(({ id, name, problem }) => ({
      id,
      name,
      colour: personalColour,
      detail: problem ? t('follows.keptCopy') : undefined,
    })),
    ...groups,
    ...(groups.length > 0
      ? [{ id: 'birthday', name: t('sharing.birthday.filter'), colour: palette.accent }]
      : []),
    ...(showsPhone ? [{ id: 'phone', name: t('calendar.filters.phone'), colour: palette.text }] : []),
  ];
}

/** Tells whether an entry's source is switched on. */
export function useFilters(): (entry: ShownEntry) => boolean {
  const [hidden] = useCalendarChoice('hiddenSources');
  return ({ kind, followId, groupId, groupIds }) =>
    groupIds
      ? !hidden.includes(kind) && groupIds.some((id) => !hidden.includes(id))
      : !hidden.includes(followId ?? groupId ?? kind);
}

/** The header's button, which counts the sources that are hidden, and its sheet. */
export function FilterButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const sources = useSources();
  const [hidden, setHidden] = useCalendarChoice('hiddenSources');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { closeThen, onGone } = useAfterSheet(close);
  const count = sources.filter(({ id }) => hidden.includes(id)).length;
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        size={22}
        label={count ? t('calendar.filters.titleWhenOn', { hidden: count }) : t('calendar.filters.title')}
        onPress={() => setOpen(true)}
      >
        {count > 0 && (
          <Text variant="tag" tone="onAccent" centred allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        )}
      </IconButton>
      <Sheet
        open={open}
        onClose={close}
        onGone={onGone}
        title={t('calendar.filters.title')}
        actions={
          count > 0 && (
            <Button
              compact
              variant="plain"
              label={t('calendar.filters.showAll')}
              onPress={() => setHidden([])}
            />
          )
        }
      >
        <SettingsCard caption={t('calendar.filters.label')}>
          {sources.map(({ id, name, colour, detail }) => (
            <SwitchRow
              key={id}
              label={name}
              detail={detail}
              leading={<View style={[styles.dot, { backgroundColor: entryInks(palette, colour).mark }]} />}
              on={!hidden.includes(id)}
              onChange={() => setHidden(toggled(hidden, id))}
            />
          ))}
        </SettingsCard>
        <SettingsCard>
          <SettingsRow
            icon={CalendarCog}
            label={t('calendar.otherCalendars')}
            onPress={() => closeThen(() => navigation.navigate('OtherCalendars'))}
          />
        </SettingsCard>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: { width: 14, height: 14, marginHorizontal: 3, borderRadius: radius.xs },
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 17,
    paddingHorizontal: 4,
    fontSize: 11,
    lineHeight: 17,
    borderRadius: 8.5,
    overflow: 'hidden',
    backgroundColor: palette.accent,
  },
}));
