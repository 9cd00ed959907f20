import { Spinner as BaseSpinner } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { usePalette } from '../contexts/palette';
import { useWords } from '../contexts/words';
import type { Tone } from '../theme/palettes';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const { t } = useWords();
  return <BaseSpinner aria-label={t('general.loading')} color={usePalette()[tone]} />;
}
