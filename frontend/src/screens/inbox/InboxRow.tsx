import type { Notification, NotificationKind } from '@porchlight/common/contracts/notifications';
import { appPath, screenPaths } from '@porchlight/common/rules/screenPaths';
import { useLinkTo } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Vote from 'lucide-react-native/icons/vote';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';

export const kindIcons: Record<NotificationKind, IconComponent> = {
  newPoll: Vote,
  newDates: CalendarPlus,
  nudge: BellRing,
  deadlineNear: AlarmClock,
  deadlinePassed: Flag,
  confirmed: CalendarCheck,
  changed: CalendarClock,
  cancelled: CalendarX,
  meetupReminder: Bell,
  eventReminder: Bell,
  morningAfter: Sunrise,
  chat: MessagesSquare,
  newPost: BookOpen,
  newPart: PenLine,
  hearts: Heart,
  comments: MessageCircle,
  flash: Zap,
  flashComments: MessageCircle,
  flashExpiring: Hourglass,
  newMember: UserPlus,
  groupDeleted: Trash,
  groupRestored: Undo2,
};

/** The server may be newer than the app, and know more kinds. */
const iconOf = ({ exactKind, kind }: Notification): IconComponent =>
  (kindIcons as Partial<Record<string, IconComponent>>)[exactKind] ?? kindIcons[kind];

/** A group's own address would close the inbox, since groups lie beneath it. */
const addressOf = (path: string): string =>
  appPath(/^groups\/[^/]+(\/[^/]+)?$/.test(path) ? `${screenPaths.Inbox}/${path}` : path);

interface Props {
  notification: Notification;
  unread: boolean;
}

export function InboxRow({ notification, unread }: Props): ReactNode {
  const { kind, text, count, groupName, lastAt, path } = notification;
  const [news, whenAndWhere] = text.split('\n');
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const now = useNow();
  const linkTo = useLinkTo();
  return (
    <Touchable onPress={() => linkTo(addressOf(path))} style={styles.row}>
      <IconDisc
        icon={iconOf(notification)}
        tone={kind === 'confirmed' ? 'good' : kind === 'cancelled' ? 'danger' : 'accent'}
      >
        {count > 1 && (
          <View style={styles.badge}>
            <Text variant="tag" tone="onAccent" allowFontScaling={false} numberOfLines={1}>
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
      </IconDisc>
      <View style={styles.words}>
        <Text variant={unread ? 'strong' : 'body'}>{news}</Text>
        {!!whenAndWhere && (
          <Text variant="meta" tone="text">
            {whenAndWhere}
          </Text>
        )}
        <Text variant="meta">{`${groupName} · ${dates.ago(lastAt, now)}`}</Text>
      </View>
      {unread && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
    </Touchable>
  );
}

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
