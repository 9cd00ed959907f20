import type { OptionTime } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { useDates } from '../../utils/dates';

export function OptionLabel({ option }: { option: OptionTime & { place: string } }): ReactNode {
  const dates = useDates();
  return (
    <>
      <Text variant="strong">{dates.when(option.start, spanOfOption(option).to)}</Text>
      {!!option.place && <Text variant="meta">{option.place}</Text>}
    </>
  );
}
