import type { Theme, ThemeScope } from '@porchlight/common/contracts/themes';
import { builtInThemes } from '@porchlight/common/themes/readyMade';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useMyThemes } from '../../services/themes';
import { NewThemeTile } from './NewThemeTile';
import { systemTheme } from './systemTheme';
import { ThemeTile } from './ThemeTile';
import { TileGrid } from './TileGrid';
import { useNewTheme } from './useNewTheme';

interface Props {
  scope: ThemeScope;
  open: boolean;
  chosenId: string;
  /** Also called with a theme made from here, so keep the sheet mounted while it is closed. */
  onChoose(theme: Theme): void;
  onClose(): void;
}

export function ThemePickerSheet({ scope, open, chosenId, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const mine = useMyThemes();
  const makeTheme = useNewTheme();
  const wantsNew = useRef(false);
  const [made, setMade] = useState<Theme>();
  const chooseMade = useEffectEvent(onChoose);
  useEffect(() => {
    if (made) chooseMade(made);
  }, [made]);

  function choose(theme: Theme): void {
    onChoose(theme);
    // The sheet itself shows an app theme, but it hides the post that wears a blog theme.
    if (scope === 'blog') onClose();
  }

  function askForNew(): void {
    wantsNew.current = true;
    onClose();
  }

  function afterLeaving(): void {
    if (wantsNew.current) void makeTheme(scope, chosenId).then(setMade);
    wantsNew.current = false;
  }

  const tileOf = (theme: Theme): ReactNode => (
    <ThemeTile key={theme.id} theme={theme} chosen={theme.id === chosenId} onPress={choose} />
  );
  return (
    <Sheet open={open} onClose={onClose} onGone={afterLeaving} title={t(`themes.pick.${scope}`)}>
      <TileGrid caption={t('themes.mine')}>
        <NewThemeTile onPress={askForNew} />
        {mine.data?.filter((theme) => theme.scope === scope).map(tileOf)}
      </TileGrid>
      <InlineError error={!mine.data && mine.error} />
      <TileGrid caption={t('themes.readyMade')}>
        {scope === 'app' && tileOf(systemTheme(t))}
        {builtInThemes(scope, t).map(tileOf)}
      </TileGrid>
    </Sheet>
  );
}
