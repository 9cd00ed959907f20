import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../../components/LoadingState';
import { Caption } from '../../../components/Text';
import { space } from '../../../theme/scales';

interface Props {
  caption: string;
  query?: Pick<UseQueryResult, 'data' | 'error'> & { refetch(): unknown };
  children: ReactNode;
}

/** A part of an entry's page that may have data of its own to wait for. */
export function EntrySection({ caption, query, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Caption>{caption}</Caption>
      {query && query.data === undefined ? (
        <LoadingState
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
