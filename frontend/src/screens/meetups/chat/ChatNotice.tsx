import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { space } from '../../../theme/scales';
import { describeFault } from '../../../utils/faults';
import { useOnline } from '../../../utils/online';

interface Props {
  history: { data: unknown; error: unknown; refetch(): unknown };
  fills: boolean;
}

/** The loading, offline, error and empty states, low enough for the panel at its smallest. */
export function ChatNotice({ history: { data, error, refetch }, fills }: Props): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  const hasFailed = !data && online && !!error;
  const text = data ? t('chat.empty') : online ? hasFailed && describeFault(error) : t('chat.notSaved');
  return (
    <Row style={[styles.notice, fills && styles.fills]}>
      {text ? (
        <Text kind="meta" centred style={styles.text}>
          {text}
        </Text>
      ) : (
        <Spinner />
      )}
      {hasFailed && <Button compact look="plain" label={t('general.retry')} onPress={() => refetch()} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', paddingHorizontal: space.gutter },
  fills: { flex: 1 },
  text: { flexShrink: 1 },
});
