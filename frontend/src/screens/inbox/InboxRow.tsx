import type { Notification } from '@porchlight/common/contracts/notifications';
import { useLinkTo } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { glyphOf } from './kindGlyphs';

/** A group's own address would close the inbox, since groups lie beneath it. */
const addressOf = (path: string): string =>
  /^groups\/[^/]+(\/[^/]+)?$/.test(path) ? `/app/inbox/${path}` : `/app/${path}`;

interface Props {
  notification: Notification;
  unread: boolean;
}

export const InboxRow = memo(function InboxRow({ notification, unread }: Props): ReactNode {
  const { kind, text, count, groupName, lastAt, path } = notification;
  const { t } = useWords();
  const styles = useStyles();
  const dates = useDates();
  const linkTo = useLinkTo();
  return (
    <Touchable onPress={() => linkTo(addressOf(path))} style={styles.row}>
      <IconDisc
        glyph={glyphOf(notification)}
        tone={kind === 'confirmed' ? 'good' : kind === 'cancelled' ? 'danger' : 'accent'}
      >
        {count > 1 && (
          <View style={styles.badge}>
            <Text kind="tag" tone="onAccent" allowFontScaling={false} numberOfLines={1}>
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
      </IconDisc>
      <View style={styles.words}>
        <Text kind={unread ? 'strong' : 'body'}>{text}</Text>
        <Text kind="meta">{`${groupName} · ${dates.ago(lastAt)}`}</Text>
      </View>
      {unread && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  badge: {
    position: 'absolute',
    right: -7,
    bottom: -5,
    minWidth: 22,
    height: 22,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.accent,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
