import type { Plan } from '@porchlight/common/contracts/premium';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { usePlanWords } from './usePlanWords';

export function PlanBanner({ plan }: { plan: Plan }): ReactNode {
  const { name, term } = usePlanWords(plan);
  return <Banner tone="good" glyph={BadgeCheck} title={name} text={term} />;
}
