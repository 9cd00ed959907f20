import type { Scope } from '@porchlight/common/contracts/events';
import { ask, type Choice, type Question } from '../../components/feedback';
import { translator } from '../../utils/language';

const everyScope: Scope[] = ['this', 'following', 'all'];

export const askScope = (
  question: Omit<Question<Scope>, 'choices'>,
  look: Choice<Scope>['look'],
  scopes = everyScope,
): Promise<Scope | undefined> =>
  ask({
    ...question,
    choices: scopes.map((answer) => ({ answer, look, label: translator.t(`events.scope.${answer}`) })),
  });
