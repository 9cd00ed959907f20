import { Alert } from '@gluestack-ui/themed/build/components/Alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { describeError } from '../utils/errors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconComponent;
  title?: string;
  text: string;
  tone?: 'accent' | 'danger' | 'good';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice. With `onPress` it leads somewhere. */
export function Banner({ icon, title, text, tone = 'accent', onPress, style }: Props): ReactNode {
  useAnnouncement(tone === 'danger' && text);
  const backgroundColor = usePalette()[`${tone}Wash`];
  const notice = (
    <Alert
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon} tone={tone} size={title ? 24 : 20} />
      <View style={styles.words}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="meta" tone={title ? 'muted' : 'text'}>
          {text}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={20} />}
    </Alert>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.target, style]}>
      {notice}
    </Touchable>
  ) : (
    <View style={style}>{notice}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.md,
  },
  target: { borderRadius: radius.md },
  words: { flex: 1 },
});

interface InlineErrorProps {
  /** Nothing is drawn while there is none. */
  error: unknown;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ error, style }: InlineErrorProps): ReactNode {
  const { t } = useTranslation();
  return !!error && <Banner tone="danger" icon={CircleAlert} text={describeError(error, t)} style={style} />;
}
