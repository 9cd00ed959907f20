import type { Member } from '@porchlight/common/contracts/members';
import { answer, type PollOption } from '@porchlight/common/contracts/polls';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { space } from '../../../theme/scales';
import { OptionWords } from '../OptionWords';
import { answerGlyphs } from './answerGlyphs';
import { PeopleLine } from './PeopleLine';

const tones = { yes: 'good', maybe: 'muted', no: 'danger' } as const;

/** Who said what to one option. */
export function Ballots({ option, members }: { option: PollOption; members: Member[] }): ReactNode {
  const { t } = useWords();
  const camps = answer.options
    .map((given) => ({ given, people: members.filter(({ userId }) => option.answers[userId] === given) }))
    .filter(({ people }) => people.length > 0);
  return (
    <Card look="hairline" style={styles.card}>
      <View>
        <OptionWords option={option} />
      </View>
      {camps.length === 0 && <Text kind="meta">{t('meetups.voters.none')}</Text>}
      {camps.map(({ given, people }) => (
        <Row key={given} style={styles.camp}>
          <Row gap={space.xs} style={styles.answer}>
            <Icon glyph={answerGlyphs[given]} size={16} tone={tones[given]} />
            <Text kind="label" tone={tones[given]}>
              {t(`meetups.answers.${given}`)}
            </Text>
          </Row>
          <PeopleLine people={people} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 12 },
  camp: { alignItems: 'flex-start' },
  answer: { minWidth: 68, minHeight: 24 },
});
