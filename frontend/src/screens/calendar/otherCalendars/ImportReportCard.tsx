import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { radius, space } from '../../../theme/scales';

const tallies = ['added', 'updated', 'skipped'] as const;

export function ImportReportCard({ report }: { report: ImportReport }): ReactNode {
  const { t, language } = useWords();
  const styles = useStyles();
  const changed = report.added + report.updated > 0;
  const heading = changed ? 'done' : report.skipped ? 'nothingNew' : 'empty';
  return (
    <View role="status">
      <Card look="hairline" style={styles.card}>
        <Row>
          <Icon glyph={changed ? CircleCheck : Info} tone={changed ? 'good' : 'muted'} size={20} />
          <Text kind="strong" style={styles.words}>
            {t(`events.report.${heading}`)}
          </Text>
        </Row>
        <Row wrap style={styles.tallies}>
          {tallies.map((tally) => (
            <View key={tally} accessible style={styles.tally}>
              <Text kind="heading" tone={report[tally] ? 'text' : 'muted'}>
                {report[tally].toLocaleString(language)}
              </Text>
              <Text kind="meta">{t(`events.report.${tally}`)}</Text>
            </View>
          ))}
        </Row>
        {report.reasons.map(({ reason, count, titles }) => (
          <Row key={reason} style={styles.reason}>
            <View style={styles.words}>
              <Text kind="label">{t(`events.skipped.${reason}`)}</Text>
              {titles.length > 0 && (
                <Text kind="meta" numberOfLines={3}>
                  {[...titles, ...(count > titles.length ? ['…'] : [])].join(' · ')}
                </Text>
              )}
            </View>
            <Text kind="label" tone="muted">
              {count.toLocaleString(language)}
            </Text>
          </Row>
        ))}
        {report.shortened > 0 && (
          <Text kind="meta">{t('events.report.shortened', { count: report.shortened })}</Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 12 },
  words: { flex: 1 },
  tallies: { rowGap: space.sm },
  tally: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.fill,
  },
  reason: { alignItems: 'flex-start' },
}));
