import {
  languageNames,
  languages,
  nearestLanguage,
  type Language,
} from '@porchlight/common/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { showToast } from '../../components/feedback';
import { Row } from '../../components/Row';
import { useDevice } from '../../contexts/device';
import { setLanguage } from '../../utils/i18n';

/** The language of these screens, which a new account and its mail get too. A sheet would slow the first load. */
export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [open, setOpen] = useState(false);
  const { webPage } = useDevice();

  function choose(chosen: Language): void {
    setOpen(false);
    const reload = webPage && { label: t('general.reload'), onPress: webPage.reload };
    setLanguage(chosen).catch(() => showToast(t('general.languageNotLoaded'), reload));
  }

  return (
    <>
      <Button
        variant="plain"
        icon={Languages}
        label={languageNames[nearestLanguage(language)]}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Row wrap role="radiogroup" aria-label={t('settings.language')} style={centred}>
          {languages.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={languageNames[each]}
              chosen={each === language}
              onPress={() => choose(each)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const centred = { justifyContent: 'center' } as const;
