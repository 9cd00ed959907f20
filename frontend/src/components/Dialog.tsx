import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space } from '../theme/scales';
import { Button } from './Button';
import type { Question } from './feedback';
import { Text } from './Text';
import { useBrowserBack } from './useWebPage';

interface Props {
  question: Question<unknown>;
  onAnswer(answer: unknown): void;
}

export function Dialog({ question: { title, message, choices, cancelLabel }, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = (): void => onAnswer(undefined);
  useBrowserBack(cancel);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        {/* Takes the first focus, so that a second Enter cannot agree to something unread. */}
        <View tabIndex={-1} style={styles.card}>
          <Text role="heading" aria-level={2} kind="heading">
            {title}
          </Text>
          {!!message && <Text tone="muted">{message}</Text>}
          <View style={styles.choices}>
            {choices.map(({ answer, label, look }) => (
              <Button key={label} label={label} look={look} onPress={() => onAnswer(answer)} />
            ))}
            <Button label={cancelLabel ?? t('general.cancel')} look="quiet" onPress={cancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: '#00000080',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.ground,
  },
  choices: { gap: space.sm, marginTop: 12 },
}));
