import { languageNames, languages, nearestLanguage } from '@porchlight/common/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { MenuSheet } from '../../components/MenuSheet';
import { useWords } from '../../contexts/words';
import { speak } from '../../utils/language';

/** The language of these screens, which a new account and its mail get too. */
export function LanguageSwitch(): ReactNode {
  const { t, language } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="plain"
        glyph={Languages}
        label={languageNames[nearestLanguage(language)]}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('settings.language')}
        items={languages.map((each) => ({
          label: languageNames[each],
          chosen: each === language,
          onPress: () => void speak(each).catch(() => showToast(t('general.languageNotLoaded'))),
        }))}
      />
    </>
  );
}
