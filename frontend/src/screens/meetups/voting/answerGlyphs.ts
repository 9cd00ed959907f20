import type { Answer } from '@porchlight/common/contracts/polls';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '../../../components/Icon';

export const answerGlyphs: Record<Answer, Glyph> = { yes: Check, maybe: CircleQuestionMark, no: X };
