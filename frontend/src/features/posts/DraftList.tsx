import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Text';
import { space } from '../../theme/scales';
import { DraftRow } from './DraftRow';
import { useDrafts } from './useDrafts';

const SHOWN_AT_FIRST = 3;

/** Heads a group's blog with my drafts, and draws nothing when there are none. */
export function DraftList({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: drafts = [], error } = useDrafts(groupId, useIsFocused());
  const [showsAll, setShowsAll] = useState(false);

  if (!drafts.length) return <InlineError error={error} />;
  const shown = showsAll ? drafts : drafts.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={styles.list}>
      <Caption>{t('editor.drafts.heading')}</Caption>
      {shown.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {shown.length < drafts.length && (
        <Button
          variant="plain"
          compact
          label={t('editor.drafts.showAll', { total: drafts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingVertical: space.sm } });
