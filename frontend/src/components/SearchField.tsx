import { truncate } from '@porchlight/common/contracts/fields';
import { MAX_QUERY_LENGTH } from '@porchlight/common/contracts/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** In milliseconds, before what was typed is searched for. */
export const TYPING_PAUSE = 120;

interface Props {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(text: string): void;
}

export function SearchField({ onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      icon={Search}
      onChangeText={(text) => onChange(truncate(text, MAX_QUERY_LENGTH))}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.box}
      trailing={
        field.value !== '' && (
          <IconButton
            icon={X}
            size={18}
            tone="muted"
            label={t('search.clear')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { marginBottom: -space.md },
  clear: { marginRight: -space.md },
});
