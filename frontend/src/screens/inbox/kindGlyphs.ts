import type { Notification, NotificationKind } from '@porchlight/common/contracts/notifications';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Vote from 'lucide-react-native/icons/vote';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../../components/Icon';

export const kindGlyphs: Record<NotificationKind, Glyph> = {
  newPoll: Vote,
  deadlineNear: AlarmClock,
  deadlinePassed: Flag,
  confirmed: CalendarCheck,
  cancelled: CalendarX,
  chat: MessagesSquare,
  newPost: BookOpen,
  comments: MessageCircle,
  flash: Zap,
  flashComments: MessageCircle,
  flashExpiring: Hourglass,
  newMember: UserPlus,
  groupDeleted: Trash,
  groupRestored: Undo2,
};

/** The server may be newer than the app, and know more kinds. */
export const glyphOf = ({ exactKind, kind }: Notification): Glyph =>
  (kindGlyphs as Partial<Record<string, Glyph>>)[exactKind] ?? kindGlyphs[kind];
