import { namedOutcome, type ImportReport } from '@porchlight/common/contracts/calendarFiles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { radius, space } from '../../../theme/scales';

const tallies = ['added', 'updated', 'skipped'] as const;

const TITLES_AT_FIRST = 5;

interface LineProps {
  label: string;
  count: number;
  titles: string[];
}

function ReportLine({ label, count, titles }: LineProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  if (count === 0) return null;
  const shown = isExpanded ? titles : titles.slice(0, TITLES_AT_FIRST);
  return (
    <Row style={styles.reason}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {shown.length > 0 && (
          <Text variant="meta">{[...shown, ...(count > shown.length ? ['…'] : [])].join(' · ')}</Text>
        )}
        {shown.length < titles.length && (
          <Button
            compact
            variant="quiet"
            label={t('events.report.showMore')}
            onPress={() => setExpanded(true)}
            style={styles.more}
          />
        )}
      </View>
      <Text variant="label" tone="muted">
        {count.toLocaleString(language)}
      </Text>
    </Row>
  );
}

export function ImportReportCard({ report }: { report: ImportReport }): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const styles = useStyles();
  const changed = report.added + report.updated + report.removed > 0;
  const heading = report.added ? 'done' : changed ? 'changed' : report.skipped ? 'nothingNew' : 'empty';
  return (
    <View role="status">
      <Card variant="hairline" style={styles.card}>
        <Row>
          <Icon icon={changed ? CircleCheck : Info} tone={changed ? 'good' : 'muted'} size={20} />
          <Text variant="strong" style={styles.words}>
            {t(`events.report.${heading}`)}
          </Text>
        </Row>
        <Row wrap style={styles.tallies}>
          {tallies.map((tally) => (
            <View key={tally} accessible style={styles.tally}>
              <Text variant="heading" tone={report[tally] ? 'text' : 'muted'}>
                {report[tally].toLocaleString(language)}
              </Text>
              <Text variant="meta">{t(`events.report.${tally}`)}</Text>
            </View>
          ))}
        </Row>
        {namedOutcome.options.map((outcome) => (
          <ReportLine
            key={outcome}
            label={t(`events.report.named.${outcome}`)}
            count={report[outcome]}
            titles={report.titles[outcome]}
          />
        ))}
        {report.reasons.map(({ reason, count, titles }) => (
          <ReportLine
            key={reason}
            label={t(`events.skipped.${reason}`)}
            count={reason === 'unchanged' ? count - report.outdated : count}
            titles={titles}
          />
        ))}
        {report.shortened > 0 && (
          <Text variant="meta">{t('events.report.shortened', { count: report.shortened })}</Text>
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
  more: { alignSelf: 'flex-start', marginTop: space.xs },
}));
