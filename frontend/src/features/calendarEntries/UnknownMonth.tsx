import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Skeleton } from '../../components/Skeleton';
import { refresh } from '../../services/queries';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/online';

interface Props {
  error: unknown;
  skeleton?: number[];
}

/** Stands where a month's entries would be, so that a month that is not here never looks free. */
export function UnknownMonth({ error, skeleton = [44, 44] }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useQueryClient();
  if (!useOnline())
    return <Banner glyph={CloudOff} text={t('calendar.monthOffline')} style={styles.notice} />;
  if (!error) {
    return (
      <View style={styles.skeleton}>
        <Skeleton heights={skeleton} />
      </View>
    );
  }
  return (
    <View style={styles.notice}>
      <InlineError error={error} />
      <Button
        compact
        look="plain"
        label={t('general.retry')}
        onPress={() => void refresh(client, ['calendar'])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: space.sm },
  skeleton: { marginHorizontal: -space.gutter },
});
