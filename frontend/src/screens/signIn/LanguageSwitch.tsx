import { languageNames, languages, nearestLanguage } from '@porchlight/common/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ask, showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { setLanguage } from '../../utils/i18n';

/** The language of these screens, which a new account and its mail get too. A sheet would slow the first load. */
export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { webPage } = useDevice();

  async function choose(): Promise<void> {
    const chosen = await ask({
      title: t('settings.language'),
      choices: languages.map((each) => ({
        answer: each,
        label: languageNames[each],
        variant: each === language ? 'filled' : 'outlined',
      })),
    });
    const reload = webPage && { label: t('general.reload'), onPress: webPage.reload };
    if (chosen) await setLanguage(chosen).catch(() => showToast(t('general.languageNotLoaded'), reload));
  }

  return (
    <Button
      variant="plain"
      icon={Languages}
      label={languageNames[nearestLanguage(language)]}
      onPress={choose}
    />
  );
}
