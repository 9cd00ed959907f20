import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { NotHereYet } from '../../../components/NotHereYet';
import { useWords } from '../../../contexts/words';
import { space } from '../../../theme/scales';

interface Props {
  caption: string;
  query?: Pick<UseQueryResult, 'data' | 'error'> & { refetch(): unknown };
  children: ReactNode;
}

/** A part of an entry's page that may have data of its own to wait for. */
export function EntrySection({ caption, query, children }: Props): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.section}>
      <Caption>{caption}</Caption>
      {query && query.data === undefined ? (
        <NotHereYet
          error={query.error}
          offline={t('general.offlineEmpty')}
          skeleton={[32]}
          onRetry={query.refetch}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
