import type { Answer } from '@porchlight/common/contracts/polls';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { IconComponent } from '../../components/Icon';

interface AnswerStyle {
  icon: IconComponent;
  /** Names in the palette. The ink carries text in the ground's colour, and the wash carries the ink. */
  ink: 'good' | 'caution' | 'danger';
  wash: 'goodWash' | 'cautionWash' | 'dangerWash';
}

export const answerStyles: Record<Answer, AnswerStyle> = {
  yes: { icon: Check, ink: 'good', wash: 'goodWash' },
  maybe: { icon: CircleQuestionMark, ink: 'caution', wash: 'cautionWash' },
  no: { icon: X, ink: 'danger', wash: 'dangerWash' },
};
