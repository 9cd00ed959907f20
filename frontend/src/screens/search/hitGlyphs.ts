import type { HitKind } from '@porchlight/common/contracts/search';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { Glyph } from '../../components/Icon';

export const hitGlyphs: Record<HitKind, Glyph> = {
  post: BookOpen,
  message: MessagesSquare,
  meetup: CalendarCheck,
};
