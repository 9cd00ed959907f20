import type { Poll } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Footer, ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { space } from '../../../theme/scales';
import { describeFieldError } from '../../../utils/errors';
import { OptionLabel } from '../OptionLabel';
import { titlesOf } from '../pollStatus';
import { OptionDayPicker } from './OptionDayPicker';
import { NoteField, TitleField } from './PollFields';
import { KindFields, SettingFields } from './SettingFields';
import { useOptionEditing } from './useOptionEditing';
import { usePollForm } from './usePollForm';

/** Changes a confirmed meetup's title, time, place or notes. */
export function MeetupForm({ meetup }: { meetup: Poll }): ReactNode {
  const { t } = useTranslation();
  const { form, current, stored, write, submit } = usePollForm({ groupId: meetup.groupId, edited: meetup });
  const { all, settingOf, change } = useOptionEditing(form.control, current, stored);
  const { entries } = useMySchedule(all.map(({ option }) => option));
  const [checked] = all;
  if (!checked) return null;
  const { option, error } = checked;
  const setting = settingOf(checked);
  const titles = titlesOf(clashesOf(option, entries, meetup.id));

  return (
    <>
      <ScrollBody gap={space.sm}>
        <TitleField control={form.control} />
        <KindFields setting={setting} onChange={(changes) => change(all, changes)} />
        <OptionDayPicker
          groupId={meetup.groupId}
          movedId={meetup.id}
          setting={setting}
          picked={[option]}
          onToggle={(day) => change(all, { day })}
        />
        <SettingFields setting={setting} onChange={(changes) => change(all, changes)} />
        <NoteField control={form.control} />
        <Text variant="meta">
          {t(meetup.repeat ? 'meetups.editor.occurrenceHint' : 'meetups.editor.changeHint')}
        </Text>
      </ScrollBody>
      <Footer style={styles.foot}>
        <View>
          <OptionLabel option={{ ...option, place: '' }} />
          {!!(error ?? titles) && (
            <Text
              role={error ? 'alert' : undefined}
              variant="meta"
              tone={error ? 'danger' : 'accent'}
              numberOfLines={2}
            >
              {error ? describeFieldError(error, t) : t('meetups.overlaps', { titles })}
            </Text>
          )}
        </View>
        <InlineError error={write.error} />
        <Button label={t('general.save')} loading={write.isPending} onPress={submit} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.sm } });
