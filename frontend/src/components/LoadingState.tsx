import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { useOnline } from '../utils/appState';
import { Banner, InlineError } from './Banner';
import { Button } from './Button';
import { Skeleton } from './Skeleton';

interface Props {
  error: unknown;
  /** What to say when offline. */
  offline: string;
  skeleton: number[];
  onRetry(): unknown;
}

/** The loading, offline or error state of one part of a screen whose other parts still work. */
export function LoadingState({ error, offline, skeleton, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useOnline()) return <Banner icon={CloudOff} text={offline} style={styles.notice} />;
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
      <Button compact variant="plain" label={t('general.retry')} onPress={() => void onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: space.sm },
  skeleton: { marginHorizontal: -space.gutter },
});
