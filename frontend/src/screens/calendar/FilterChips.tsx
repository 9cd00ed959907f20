import { personalColour } from '@porchlight/common/contracts/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { usePalette } from '../../contexts/palette';
import { useGroups } from '../../services/groups';
import { toggled, useCalendarChoice } from '../../services/stores/calendarChoices';
import { entryInks } from '../../theme/entryInks';
import { space } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';

export function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [hidden, setHidden] = useCalendarChoice('hiddenSources');
  const [showsPhone] = useCalendarChoice('showsPhoneCalendars');
  const sources = [
    { id: 'personal', name: t('calendar.filters.personal'), colour: personalColour },
    ...(useGroups().data ?? []),
    ...(showsPhone ? [{ id: 'phone', name: t('calendar.filters.phone'), colour: palette.text }] : []),
  ];
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('calendar.filters.label')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {sources.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          dot={entryInks(palette, colour).mark}
          chosen={!hidden.includes(id)}
          onPress={() => setHidden(toggled(hidden, id))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingLeft: space.gutter, paddingRight: space.sm } });

/** Tells whether an entry's chip is on. */
export function useFilters(): (entry: ShownEntry) => boolean {
  const [hidden] = useCalendarChoice('hiddenSources');
  return ({ groupId, kind }) => !hidden.includes(groupId ?? kind);
}
