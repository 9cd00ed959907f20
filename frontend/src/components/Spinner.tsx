import { Spinner as BaseSpinner } from '@gluestack-ui/themed/build/components/Spinner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../contexts/palette';
import type { Tone } from '../theme/palettes';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return <BaseSpinner aria-label={t('general.loading')} color={usePalette()[tone]} />;
}
