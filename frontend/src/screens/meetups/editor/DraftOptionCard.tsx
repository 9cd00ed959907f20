import { clashesOf } from '@porchlight/common/rules/clash';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { describeOption } from '../../../features/meetups/optionLabels';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { describeFieldError } from '../../../utils/errors';
import type { ShownEntry } from '../../../utils/shownEntry';
import { OptionLabel } from '../OptionLabel';
import { titlesOf } from '../pollStatus';
import { firstDayOfOption, type DraftOption, type Setting, type ShownOption } from './draftOptions';
import { KindFields, SettingFields } from './SettingFields';

interface Props {
  option: ShownOption;
  setting: Setting;
  myEntries: ShownEntry[];
  whoIsFree?: string;
  error?: string;
  isOpen: boolean;
  onToggle(): void;
  onChange(changes: Partial<DraftOption>): void;
  onRemove(): void;
  /** Buttons below its fields. */
  children: ReactNode;
}

/** An option in the editor. It opens in place to be adjusted. */
export function DraftOptionCard({
  option,
  setting,
  myEntries,
  whoIsFree,
  error,
  isOpen,
  onToggle,
  onChange,
  onRemove,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const when = describeOption(option, useDates(), t);
  const titles = titlesOf(clashesOf(option, myEntries));
  const overlaps = titles && t('meetups.overlaps', { titles });
  const summary = [when, option.place, whoIsFree, overlaps];
  return (
    <View role="group" aria-label={when} style={[styles.card, !!error && styles.wrong]}>
      <Row gap={0}>
        <Touchable
          label={t('meetups.editor.adjust', { when: summary.filter(Boolean).join(', ') })}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.summary}
        >
          <View style={styles.words}>
            <OptionLabel option={option} />
            {!!whoIsFree && <Text variant="meta">{whoIsFree}</Text>}
            {!!overlaps && (
              <Text variant="meta" tone="accent">
                {overlaps}
              </Text>
            )}
          </View>
          <Icon icon={isOpen ? ChevronUp : Pencil} size={18} tone="muted" />
        </Touchable>
        <IconButton
          icon={X}
          size={20}
          tone="muted"
          label={t('meetups.editor.remove', { when })}
          onPress={onRemove}
        />
      </Row>
      {!!error && (
        <Text role="alert" variant="meta" tone="danger" style={styles.error}>
          {describeFieldError(error, t)}
        </Text>
      )}
      {isOpen && (
        <View style={styles.fields}>
          <KindFields setting={setting} onChange={onChange} />
          <View style={styles.when}>
            <DateTimeField
              mode="date"
              label={t('meetups.editor.day')}
              value={firstDayOfOption(option)}
              onChange={(day) => onChange({ day })}
            />
            <SettingFields setting={setting} onChange={onChange} />
          </View>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline },
  wrong: { borderColor: palette.danger },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 12,
    paddingRight: 0,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  error: { marginTop: -space.sm, paddingHorizontal: 12, paddingBottom: 10 },
  when: { marginTop: space.sm, marginBottom: -space.sm },
  fields: { gap: space.sm, paddingHorizontal: 12, paddingBottom: 12 },
}));
