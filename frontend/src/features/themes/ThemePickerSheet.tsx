import type { Theme, ThemeScope } from '@porchlight/common/contracts/themes';
import { builtInThemes } from '@porchlight/common/themes/builtIn';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Sheet, useAfterSheet } from '../../components/Sheet';
import { useMyThemes } from '../../services/themes';
import type { Routes } from '../../utils/routes';
import { systemTheme } from './appThemeStore';
import { NewThemeTile, ThemeTile, TileGrid } from './ThemeTile';
import { useThemeEditor } from './useThemeEditor';

interface Props {
  scope: ThemeScope;
  open: boolean;
  chosenId: string;
  /** Also called with a theme made or edited from here, so keep the sheet mounted while it is closed. */
  onChoose(theme: Theme): void;
  onClose(): void;
}

export function ThemePickerSheet({ scope, open, chosenId, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const mine = useMyThemes();
  const openEditor = useThemeEditor();
  const { closeThen, onGone } = useAfterSheet(onClose);
  const [made, setMade] = useState<Theme>();
  const chooseMade = useEffectEvent(onChoose);
  useEffect(() => {
    if (made) chooseMade(made);
  }, [made]);

  function choose(theme: Theme): void {
    onChoose(theme);
    // The sheet itself shows an app theme, but it hides the post that has a blog theme.
    if (scope === 'blog') onClose();
  }

  function leaveForEditor(params: Omit<Routes['ThemeEditor'], 'scope'>): void {
    closeThen(() => void openEditor({ ...params, scope }).then(setMade));
  }

  const editButton = mine.data?.some(({ id }) => id === chosenId) && (
    <IconButton
      icon={Pencil}
      size={20}
      label={t('themes.edit')}
      onPress={() => leaveForEditor({ themeId: chosenId })}
    />
  );
  const tileOf = (theme: Theme): ReactNode => (
    <ThemeTile key={theme.id} theme={theme} chosen={theme.id === chosenId} onPress={choose} />
  );
  const own = mine.data?.filter((theme) => theme.scope === scope) ?? [];
  const readyMade = (
    <TileGrid caption={t('themes.readyMade')}>
      {scope === 'app' && tileOf(systemTheme(t))}
      {builtInThemes(scope, t).map(tileOf)}
    </TileGrid>
  );
  return (
    <Sheet
      open={open}
      onClose={onClose}
      onGone={onGone}
      actions={editButton}
      title={t(`themes.pick.${scope}`)}
    >
      {own.length === 0 && readyMade}
      <TileGrid caption={t('themes.mine')}>
        <NewThemeTile onPress={() => leaveForEditor({ startFrom: chosenId })} />
        {own.map(tileOf)}
      </TileGrid>
      <InlineError error={!mine.data && mine.error} />
      {own.length > 0 && readyMade}
    </Sheet>
  );
}
