import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../contexts/words';
import { Banner } from './Banner';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Skeleton } from './Skeleton';
import { space } from '../theme/scales';
import { useOnline } from '../utils/online';

interface Props {
  error: unknown;
  /** What to say when offline. */
  offline: string;
  skeleton: number[];
  onRetry(): unknown;
}

/** The loading, offline or error state of one part of a screen whose other parts still work. */
export function NotHereYet({ error, offline, skeleton, onRetry }: Props): ReactNode {
  const { t } = useWords();
  if (!useOnline()) return <Banner glyph={CloudOff} text={offline} style={styles.notice} />;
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
      <Button compact look="plain" label={t('general.retry')} onPress={() => void onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: space.sm },
  skeleton: { marginHorizontal: -space.gutter },
});
