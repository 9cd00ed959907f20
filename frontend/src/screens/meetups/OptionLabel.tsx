import type { OptionTime } from '@porchlight/common/contracts/polls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { describeOption } from '../../features/meetups/optionLabels';
import { useDates } from '../../utils/dates';

export function OptionLabel({ option }: { option: OptionTime & { place: string } }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <>
      <Text variant="strong">{describeOption(option, dates, t)}</Text>
      {!!option.place && <Text variant="meta">{option.place}</Text>}
    </>
  );
}
