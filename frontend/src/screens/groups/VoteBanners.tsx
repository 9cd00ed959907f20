import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import Vote from 'lucide-react-native/icons/vote';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { describeDeadline } from '../../utils/dates';

const SHOWN_AT_FIRST = 2;

const closesAt = ({ deadline }: { deadline: string | null }): number =>
  deadline ? Date.parse(deadline) : Number.MAX_SAFE_INTEGER;

export function VoteBanners({ groups, now }: { groups: GroupSummary[]; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const waiting = groups
    .flatMap((group) => group.needsVote.map((poll) => ({ ...poll, group })))
    .filter((poll) => closesAt(poll) > now)
    .sort((a, b) => closesAt(a) - closesAt(b));
  if (waiting.length === 0) return null;
  return (
    <View style={styles.stack}>
      {waiting.slice(0, shown).map(({ pollId, title, deadline, group }) => (
        <Banner
          key={pollId}
          icon={Vote}
          title={title}
          text={`${t('groups.vote.needed')} · ${deadline ? describeDeadline(deadline, now, t) : group.name}`}
          onPress={() => navigation.navigate('Poll', { groupId: group.id, pollId })}
        />
      ))}
      {waiting.length > shown && (
        <Touchable onPress={() => setShown(shown + 10)} style={styles.more}>
          <Text variant="label" tone="accent" centred>
            {t('groups.vote.more', { count: waiting.length - shown })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm, marginBottom: space.md },
  more: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginTop: -space.xs, marginBottom: -12 },
});
