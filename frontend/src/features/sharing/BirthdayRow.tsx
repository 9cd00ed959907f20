import { birthdayChoice, type Sharing } from '@porchlight/common/contracts/sharing';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { FormField } from '../../components/TextField';
import { useGroups } from '../../services/groups';
import { useSetBirthday, useSharing } from '../../services/sharing';
import { toggled } from '../../services/stores/calendarChoices';
import { twoDigits, useDates } from '../../utils/dates';
import { useAppForm } from '../forms/useAppForm';

/** Stands in for the year that a birthday lacks. It had a 29 February. */
const ANY_YEAR = 2000;

const months = Array.from({ length: 12 }, (_, index) => twoDigits(index + 1));

const schema = z
  .object({ month: z.string(), day: z.string(), groupIds: z.array(z.string()) })
  .transform(({ month, day, groupIds }, context) => {
    const typed = day.normalize('NFKC').trim().padStart(2, '0');
    const choice = birthdayChoice.safeParse({ birthday: `${month}-${typed}`, groupIds });
    for (const { message } of choice.error?.issues ?? [])
      context.addIssue({ code: 'custom', path: ['day'], message });
    return choice.data ?? z.NEVER;
  });

interface Props {
  sharing: Sharing;
  /** The group that it was opened from, which a new birthday is offered to. */
  groupId?: string;
  open: boolean;
  onClose(): void;
}

function BirthdaySheet({
  sharing: { birthday, birthdayGroupIds },
  groupId,
  open,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const groups = useGroups().data ?? [];
  const save = useSetBirthday().mutateAsync;
  const removal = useSetBirthday();
  const { form, write, submit } = useAppForm({
    schema,
    values: {
      month: birthday?.slice(0, 2) ?? '',
      day: birthday ? String(Number(birthday.slice(3))) : '',
      groupIds: !birthday && groupId ? [groupId] : birthdayGroupIds,
    },
    open,
    send: (choice) =>
      save({ ...choice, groupIds: choice.groupIds.filter((id) => groups.some((group) => group.id === id)) }),
    onSuccess: onClose,
  });
  const { field: month } = useController({ control: form.control, name: 'month' });
  const { field: chosen } = useController({ control: form.control, name: 'groupIds' });

  return (
    <Sheet title={t('sharing.birthday.mine')} open={open} onClose={onClose}>
      <Row wrap role="group" aria-label={t('sharing.birthday.month')} style={styles.months}>
        {months.map((one) => (
          <View key={one} style={styles.month}>
            <Chip
              label={dates.shortMonth(`${ANY_YEAR}-${one}-15`)}
              chosen={one === month.value}
              onPress={() => month.onChange(one)}
            />
          </View>
        ))}
      </Row>
      <FormField
        control={form.control}
        name="day"
        label={t('sharing.birthday.day')}
        inputMode="numeric"
        maxLength={2}
        onSubmitEditing={submit}
      />
      {groups.length > 0 && (
        <SettingsCard caption={t('sharing.birthday.groups')} footnote={t('sharing.birthday.help')}>
          {groups.map(({ id, name }) => (
            <SwitchRow
              key={id}
              label={name}
              on={chosen.value.includes(id)}
              onChange={() => chosen.onChange(toggled(chosen.value, id))}
            />
          ))}
        </SettingsCard>
      )}
      <InlineError error={write.error ?? removal.error} />
      <Button label={t('general.save')} loading={write.isPending} onPress={submit} />
      {!!birthday && (
        <Button
          variant="danger"
          label={t('sharing.birthday.remove')}
          loading={removal.isPending}
          onPress={() => removal.mutate(null, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}

/** My birthday as a group sees it or, without one, as I have set it. */
export function BirthdayRow({ groupId }: Pick<Props, 'groupId'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const sharing = useSharing().data;
  const [open, setOpen] = useState(false);
  const shown = !groupId || sharing?.birthdayGroupIds.includes(groupId) ? sharing?.birthday : null;
  return (
    <>
      <SettingsRow
        icon={Cake}
        label={t('sharing.birthday.mine')}
        value={sharing && (shown ? dates.dayOfYear(`${ANY_YEAR}-${shown}`) : t('sharing.birthday.notShared'))}
        disabled={!sharing}
        onPress={() => setOpen(true)}
      />
      {sharing && (
        <BirthdaySheet sharing={sharing} groupId={groupId} open={open} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  months: { rowGap: 0 },
  month: { flexBasis: '21%', flexGrow: 1 },
});
