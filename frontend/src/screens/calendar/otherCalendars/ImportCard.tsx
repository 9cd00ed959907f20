import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showFault } from '../../../components/feedback';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { useWords } from '../../../contexts/words';
import { useImportCalendar } from '../../../services/calendarFiles';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/online';
import { ImportReportCard } from './ImportReportCard';

export function ImportCard(): ReactNode {
  const { t } = useWords();
  const { files } = useDevice();
  const online = useOnline();
  const importing = useImportCalendar();

  const pick = (): Promise<void> =>
    files
      .pick(['.ics', '.ical', '.icalendar', '.zip'])
      .then((file) => void (file && importing.mutate(file)), showFault);

  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        <Text role="heading" aria-level={2} kind="strong">
          {t('events.imports.heading')}
        </Text>
        <Text kind="meta">{t(online ? 'events.imports.help' : 'events.imports.offline')}</Text>
        <Button
          glyph={FileUp}
          label={t('events.imports.action')}
          busy={importing.isPending}
          disabled={!online}
          onPress={pick}
          style={styles.button}
        />
      </Card>
      <InlineError error={importing.error} />
      {importing.data && <ImportReportCard report={importing.data} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  card: { gap: space.xs },
  button: { marginTop: space.sm },
});
