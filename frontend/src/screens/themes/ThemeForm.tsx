import { cornerStyle, type ThemeColours } from '@porchlight/common/contracts/look';
import { madeReadable, unreadableInks } from '@porchlight/common/rules/palette';
import { decorOf } from '@porchlight/common/themes/decor';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { themedStyles } from '../../contexts/palette';
import { space } from '../../theme/scales';
import { ColourEditor } from './ColourEditor';
import { DecorChoices } from './DecorChoices';
import { FontChoice } from './FontChoice';
import { ThemeSample } from './ThemeSample';
import { useThemeForm, type ThemeToEdit } from './useThemeForm';

function ContrastNote({ colours, onFix }: { colours: ThemeColours; onFix(): void }): ReactNode {
  const { t } = useTranslation();
  const [first, second] = unreadableInks(colours);
  const tone = first ? 'danger' : 'good';
  return (
    <Row style={styles.note}>
      <Icon icon={first ? TriangleAlert : CircleCheck} size={18} tone={tone} />
      <Text aria-live="polite" variant="meta" maxFontSizeMultiplier={1.3} tone={tone} style={styles.words}>
        {first ? t(`themes.unreadable.${second ? 'both' : first}`) : t('themes.readable')}
      </Text>
      {first && <Button compact variant="plain" label={t('themes.fix')} onPress={() => onFix()} />}
    </Row>
  );
}

/** With less height than this, as under a keyboard, the sample scrolls away with the rest. */
const ROOM_TO_PIN_SAMPLE = 520;

export function ThemeForm(theme: ThemeToEdit): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { form, fields, isNew, isPending, error, save, duplicate, remove } = useThemeForm(theme);
  const [menuOpen, setMenuOpen] = useState(false);
  const [pinned, setPinned] = useState(true);

  const sample = (
    <View style={pinned && styles.pinned}>
      <ThemeSample scope={theme.scope} look={fields} />
      <ContrastNote
        colours={fields.colours}
        onFix={() => form.setValue('colours', madeReadable(fields.colours), { shouldDirty: true })}
      />
    </View>
  );
  return (
    <Screen>
      <Header title={t(isNew ? 'themes.new' : 'general.edit')} closes onBack={navigation.goBack}>
        {!isNew && (
          <IconButton icon={EllipsisVertical} label={t('general.more')} onPress={() => setMenuOpen(true)} />
        )}
        <Button
          compact
          label={t('general.save')}
          loading={isPending}
          onPress={() => save()}
          style={styles.save}
        />
      </Header>
      <InlineError error={error} style={styles.error} />
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setPinned(nativeEvent.layout.height >= ROOM_TO_PIN_SAMPLE)}
      >
        {pinned && sample}
        <ScrollBody gap={space.sm}>
          {!pinned && sample}
          <FormField control={form.control} name="name" label={t('themes.name')} returnKeyType="done" />
          <ColourEditor form={form} colours={fields.colours} />
          <Text variant="caption">{t(theme.scope === 'app' ? 'themes.titleFont' : 'themes.font')}</Text>
          <FontChoice
            value={fields.font}
            onChange={(font) => form.setValue('font', font, { shouldDirty: true })}
          />
          {theme.scope === 'blog' && (
            <>
              <Text variant="caption" style={styles.apart}>
                {t('themes.corners')}
              </Text>
              <Segmented
                as="radio"
                label={t('themes.corners')}
                options={cornerStyle.options.map((value) => ({
                  value,
                  label: t(`themes.cornerStyles.${value}`),
                }))}
                value={fields.cornerStyle}
                onChange={(value) => form.setValue('cornerStyle', value, { shouldDirty: true })}
              />
              <DecorChoices
                value={decorOf(fields)}
                onChange={(decor) => form.setValue('decor', decor, { shouldDirty: true })}
              />
            </>
          )}
        </ScrollBody>
      </View>
      <MenuSheet
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={theme.start.name}
        items={[
          { label: t('themes.duplicate'), icon: Copy, onPress: duplicate },
          { label: t('themes.delete.action'), icon: Trash, danger: true, onPress: remove },
        ]}
      />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  save: { marginRight: 10 },
  body: { flex: 1 },
  pinned: { paddingHorizontal: space.gutter, borderBottomWidth: 1, borderColor: palette.hairline },
  error: { marginHorizontal: space.gutter, marginBottom: space.sm },
  apart: { marginTop: space.md },
}));

const styles = StyleSheet.create({
  // The same height either way, so that a slider does not jump while it is dragged.
  note: { minHeight: 48, paddingLeft: 4 },
  words: { flex: 1 },
});
