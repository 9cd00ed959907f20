import { LONGEST_QUERY } from '@porchlight/common/contracts/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useWords } from '../../contexts/words';
import { useGroups } from '../../services/groups';
import { space } from '../../theme/scales';
import { SearchFilters, type Filters } from './SearchFilters';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE = 120;

export function SearchBox(): ReactNode {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE);
  const [chosen, setChosen] = useState<Filters>({});
  // The chosen group may have left my list.
  const filters = { ...chosen, groupId: useGroups().data?.find(({ id }) => id === chosen.groupId)?.id };
  return (
    <>
      <View style={styles.controls}>
        <TextField
          label={t('search.box')}
          glyph={Search}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.box}
          trailing={
            typed !== '' && (
              <IconButton
                glyph={X}
                size={18}
                tone="muted"
                label={t('search.clear')}
                onPress={() => setTyped('')}
                style={styles.clear}
              />
            )
          }
        />
        <SearchFilters filters={filters} onChange={setChosen} />
      </View>
      {typed && query ? (
        <SearchResults query={query} {...filters} onFilter={setChosen} />
      ) : (
        <EmptyState glyph={Search} text={t('search.invitation')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter },
  box: { marginBottom: -space.md },
  clear: { marginRight: -space.md },
});
