import type { Hit, SearchRequest } from '@porchlight/common/contracts/search';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Skeleton } from '../../components/Skeleton';
import { useGroups } from '../../services/groups';
import { useSearch } from '../../services/search';
import { HitRow } from './HitRow';
import type { Filters } from './SearchFilters';

interface Props extends SearchRequest {
  onFilter(filters: Filters): void;
}

const skeleton = [72, 72, 72, 72];

export function SearchResults({ onFilter, ...request }: Props): ReactNode {
  const { t } = useTranslation();
  const groups = useGroups().data;
  const results = useSearch(request, useIsFocused());
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = results;

  // The server bounds each request's work, so a page can be empty while more follow.
  const stillLooking = data?.length === 0 && hasNextPage && !isError;
  useEffect(() => {
    if (stillLooking && !isFetching) void fetchNextPage();
  }, [stillLooking, isFetching, fetchNextPage]);

  // The list stays up between searches, so that typing does not flicker.
  const list = useRef<FlashListRef<Hit>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request.query, request.kind, request.groupId]);

  if (results.isPaused && (!data || results.isPlaceholderData))
    return <EmptyState icon={CloudOff} text={t('errors.unreachable')} />;
  if (stillLooking || (results.isPlaceholderData && data?.length === 0))
    return <Skeleton heights={skeleton} />;
  return (
    <Loaded query={results} skeleton={skeleton}>
      {(hits) =>
        hits.length === 0 ? (
          <EmptyState
            icon={SearchX}
            text={t('search.nothing', { query: request.query })}
            action={
              request.kind || request.groupId
                ? { label: t('search.everywhere'), onPress: () => onFilter({}) }
                : undefined
            }
          />
        ) : (
          <List
            ref={list}
            data={hits}
            pages={results}
            keyExtractor={({ kind, id }) => kind + id}
            renderItem={({ item }) => (
              <HitRow hit={item} groupName={groups?.find(({ id }) => id === item.groupId)?.name} />
            )}
          />
        )
      }
    </Loaded>
  );
}
