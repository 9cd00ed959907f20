import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { DraftOptionCard } from './DraftOptionCard';
import { anotherStart, firstDayOfOption } from './draftOptions';
import type { CheckedOption } from './pollValues';
import { useFreeCounts } from './useFreeCounts';
import type { OptionEditing } from './useOptionEditing';

interface Props {
  groupId: string;
  /** Some of the options being edited. */
  shown: CheckedOption[];
  editing: OptionEditing;
}

export function DraftOptionList({ groupId, shown, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const { entries } = useMySchedule(shown.map(({ option }) => option));
  const { noteOn } = useFreeCounts(
    groupId,
    shown.map(({ option }) => firstDayOfOption(option)),
  );
  return shown.map((checked) => {
    const { option, error } = checked;
    const { id, place } = option;
    const setting = editing.settingOf(checked);
    return (
      <DraftOptionCard
        key={id}
        option={option}
        setting={setting}
        myEntries={entries}
        whoIsFree={noteOn(option)?.label}
        error={error}
        isOpen={id === editing.openId}
        onToggle={() => editing.open(id === editing.openId ? undefined : id)}
        onChange={(changes) => editing.change([checked], changes)}
        onRemove={() => editing.remove(checked)}
      >
        {shown.some((other) => other.option.place !== place) && (
          <Button
            compact
            variant="quiet"
            icon={MapPin}
            label={t('meetups.editor.samePlace')}
            onPress={() => editing.change(shown, { place })}
          />
        )}
        {!option.day && (
          <Button
            compact
            variant="quiet"
            icon={Plus}
            label={t('meetups.editor.another')}
            onPress={() =>
              editing.open(
                editing.add({
                  ...editing.adjustmentsOf(checked),
                  day: firstDayOfOption(option),
                  time: anotherStart(setting),
                }),
              )
            }
          />
        )}
      </DraftOptionCard>
    );
  });
}
