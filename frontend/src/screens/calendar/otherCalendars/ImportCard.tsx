import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showError } from '../../../components/feedback';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { useImportCalendar } from '../../../services/calendarFiles';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { ImportReportCard } from './ImportReportCard';

export function ImportCard(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const online = useOnline();
  const importing = useImportCalendar();

  const pick = (): Promise<void> =>
    files
      .pick(['.ics', '.ical', '.icalendar', '.zip'])
      .then((file) => void (file && importing.mutate(file)), showError);

  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        <Text role="heading" aria-level={2} variant="strong">
          {t('events.imports.heading')}
        </Text>
        <Text variant="meta">{t(online ? 'events.imports.help' : 'events.imports.offline')}</Text>
        <Button
          variant="outlined"
          icon={FileUp}
          label={t('events.imports.action')}
          loading={importing.isPending}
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
