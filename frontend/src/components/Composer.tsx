import { characterCount, isBlank } from '@porchlight/common/contracts/fields';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputKeyPressEvent,
  type ViewStyle,
} from 'react-native';
import { themedStyles, usePalette } from '../contexts/palette';
import { noFocusRing, space, TOUCH_SIZE, typeScale } from '../theme/scales';
import { describeError } from '../utils/errors';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TALLEST = 100;
/** What a browser reports for a key that an input method has taken. */
const INPUT_METHOD_KEY = 229;

interface Props {
  /** The box's name, and its placeholder. */
  label: string;
  maxLength: number;
  /** The box empties at once. If this rejects, the text comes back with the reason. */
  onSend(text: string): unknown;
  initialText?: string;
  onChangeText?(text: string): void;
  onFocus?(): void;
  ref?: Ref<{ focus(): void }>;
  style?: StyleProp<ViewStyle>;
}

/** A growing box with a Send button, for chat and comments. */
export function Composer({
  label,
  maxLength,
  onSend,
  initialText = '',
  onChangeText,
  onFocus,
  ref,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  // A keyboard may commit its last syllable in the same instant as the tap on Send, before a render.
  const latest = useRef(initialText);
  const [text, setText] = useState(initialText);
  const [focused, setFocused] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isTooLong = (value: string): boolean =>
    value.length > maxLength && characterCount(value.normalize().trim()) > maxLength;
  const problem = isTooLong(text) ? t('errors.tooLong', { limit: maxLength }) : failure;
  useAnnouncement(problem);

  function change(value: string): void {
    latest.current = value;
    setText(value);
    setFailure(undefined);
    onChangeText?.(value);
  }

  async function send(): Promise<void> {
    const whole = latest.current.trim();
    input.current?.focus();
    if (isBlank(whole) || isTooLong(whole)) return;
    input.current?.clear();
    change('');
    try {
      await onSend(whole);
    } catch (error) {
      change([whole, latest.current].filter(Boolean).join('\n'));
      setFailure(describeError(error));
    }
  }

  // Only a browser's key events say whether Shift is down. On a phone, Return makes a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean; keyCode?: number } =
      event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey !== false || key.isComposing || key.keyCode === INPUT_METHOD_KEY)
      return;
    event.preventDefault();
    void send();
  }

  return (
    <View style={[styles.composer, style]}>
      {!!problem && (
        <Text role="alert" variant="meta" tone="danger" style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <View style={[styles.pill, focused && styles.focused, !!problem && styles.wrong]}>
          {/* An unseen copy of the text gives the box its height, as it grows and as it shrinks. */}
          <Text aria-hidden numberOfLines={4} style={[styles.words, styles.unseen]}>
            {`${text}\u200b`}
          </Text>
          <TextInput
            ref={input}
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={palette.muted}
            cursorColor={palette.accent}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={change}
            onKeyPress={sendOnEnter}
            onFocus={() => {
              setFocused(true);
              onFocus?.();
            }}
            onBlur={() => setFocused(false)}
            style={[StyleSheet.absoluteFill, styles.words, styles.input]}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('general.send')}
          tone="accent"
          onPress={() => void send()}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  composer: { paddingLeft: space.gutter, paddingRight: 10, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  problem: { paddingHorizontal: space.md, paddingBottom: space.xs },
  pill: {
    flex: 1,
    maxHeight: TALLEST,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: TOUCH_SIZE / 2 + 1,
    overflow: 'hidden',
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  words: { ...typeScale.body, paddingHorizontal: space.md, paddingTop: 11, paddingBottom: 11 },
  unseen: { opacity: 0 },
  input: { color: palette.text, textAlignVertical: 'top', ...noFocusRing },
}));
