import type { Hit, HitKind, MarkedText } from '@porchlight/common/contracts/search';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { joinFacts, nameOf } from '../../utils/text';

export const hitIcons: Record<HitKind, IconComponent> = {
  post: BookOpen,
  comment: MessageCircle,
  message: MessagesSquare,
  meetup: CalendarCheck,
};

interface Props {
  hit: Hit;
  groupName?: string;
}

export function HitRow({ hit, groupName }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, id, groupId, pollId, postId } = hit;
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();

  function open(): void {
    if (postId) navigation.navigate('Post', { groupId, postId, ...(id !== postId && { anchor: id }) });
    else if (pollId)
      navigation.navigate('Poll', { groupId, pollId, ...(kind === 'message' && { messageId: id }) });
  }

  const drawRuns = (runs: MarkedText): ReactNode =>
    runs.map(({ text, matches }, index) =>
      matches ? (
        <Text key={index} variant="strong" tone="accent" style={styles.match}>
          {text}
        </Text>
      ) : (
        text
      ),
    );

  return (
    <Touchable onPress={open} style={styles.row}>
      <IconDisc icon={hitIcons[kind]} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {drawRuns(hit.markedTitle)}
        </Text>
        {hit.snippet !== '' && <Text numberOfLines={3}>{drawRuns(hit.markedSnippet)}</Text>}
        <Text variant="meta">{joinFacts(nameOf(hit.author, t), groupName, dates.date(hit.createdAt))}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  match: { backgroundColor: palette.accentWash },
}));
