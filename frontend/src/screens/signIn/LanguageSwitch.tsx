import { languageNames, languages, nearestLanguage } from '@porchlight/common/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { MenuSheet } from '../../components/MenuSheet';
import { setLanguage } from '../../utils/i18n';

/** The language of these screens, which a new account and its mail get too. */
export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon={Languages}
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
          onPress: () => void setLanguage(each).catch(() => showToast(t('general.languageNotLoaded'))),
        }))}
      />
    </>
  );
}
