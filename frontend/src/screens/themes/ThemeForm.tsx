import { cornerStyle } from '@porchlight/common/contracts/look';
import { madeReadable } from '@porchlight/common/rules/themeColours';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { BelowFold, Deferred } from '../../components/Deferred';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { space } from '../../theme/scales';
import { ColourEditor } from './ColourEditor';
import { ContrastNote } from './ContrastNote';
import { FontChoice } from './FontChoice';
import { ThemeSample } from './ThemeSample';
import { useThemeForm, type ThemeToEdit } from './useThemeForm';

/** With less height than this, as under a keyboard, the sample scrolls away with the rest. */
const ROOM_TO_PIN_SAMPLE = 520;

export function ThemeForm(theme: ThemeToEdit): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const { form, fields, guard, isNew, busy, error, save, duplicate, remove } = useThemeForm(theme);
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
          <IconButton glyph={EllipsisVertical} label={t('general.more')} onPress={() => setMenuOpen(true)} />
        )}
        <Button compact label={t('general.save')} busy={busy} onPress={() => save()} style={styles.save} />
      </Header>
      <InlineError error={error} style={styles.error} />
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setPinned(nativeEvent.layout.height >= ROOM_TO_PIN_SAMPLE)}
      >
        <Deferred>
          {pinned && sample}
          <ScrollBody gap={space.sm}>
            {!pinned && sample}
            <FormField control={form.control} name="name" label={t('themes.name')} returnKeyType="done" />
            <ColourEditor form={form} colours={fields.colours} />
            <BelowFold>
              <Text kind="caption">{t(theme.scope === 'app' ? 'themes.titleFont' : 'themes.font')}</Text>
              <FontChoice
                value={fields.font}
                onChange={(font) => form.setValue('font', font, { shouldDirty: true })}
              />
              {/* Corners shape a post's photos. */}
              {theme.scope === 'blog' && (
                <>
                  <Text kind="caption" style={styles.apart}>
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
                </>
              )}
            </BelowFold>
          </ScrollBody>
        </Deferred>
      </View>
      {guard}
      <MenuSheet
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={theme.start.name}
        items={[
          { label: t('themes.duplicate'), glyph: Copy, onPress: duplicate },
          { label: t('themes.delete.action'), glyph: Trash, danger: true, onPress: remove },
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
