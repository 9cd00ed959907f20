import BookOpen from 'lucide-react-native/icons/book-open';
import Repeat from 'lucide-react-native/icons/repeat';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius, space, struckThrough } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';

interface Props {
  entry: ShownEntry;
  facts: string;
  isOver?: boolean;
  onPress(entry: ShownEntry): void;
  onWrite?(entry: ShownEntry): void;
}

export function EntryRow({ entry, facts, isOver, onPress, onWrite }: Props): ReactNode {
  const { t } = useTranslation();
  const inks = entryInks(usePalette(), entry.colour);
  const isDeclined = entry.myAnswer === 'no';
  const isFaint = isOver || isDeclined;
  const stripe =
    entry.kind === 'option'
      ? [styles.dashed, { borderColor: inks.open.color }]
      : { backgroundColor: inks.mark };
  return (
    <View style={styles.row}>
      <Touchable
        label={joinFacts(entry.title, facts, entry.hasStory && t('calendar.hasPost'))}
        onPress={() => onPress(entry)}
        style={styles.entry}
      >
        <View style={[styles.stripe, stripe, isFaint && styles.over]} />
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Text
              variant="strong"
              tone={isFaint ? 'muted' : 'text'}
              numberOfLines={2}
              style={[styles.title, isDeclined && struckThrough]}
            >
              {entry.title}
            </Text>
            {entry.repeats && <Icon icon={Repeat} size={13} tone="muted" />}
            {entry.hasStory && <Icon icon={BookOpen} size={15} tone="accent" />}
          </View>
          <Text variant="meta" numberOfLines={2}>
            {facts}
          </Text>
        </View>
      </Touchable>
      {onWrite && entry.kind !== 'option' && (
        <IconButton
          icon={SquarePen}
          size={20}
          tone="muted"
          label={t('calendar.write.about', { title: entry.title })}
          onPress={() => onWrite(entry)}
          style={styles.write}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1, flexDirection: 'row', gap: 12, paddingVertical: space.sm, borderRadius: radius.xs },
  stripe: { width: 4, borderRadius: 2 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  over: { opacity: 0.45 },
  words: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  write: { marginRight: -12 },
});
