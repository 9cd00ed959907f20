import { useEffect } from 'react';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { speak, translator } from '../../utils/language';
import { useOnline } from '../../utils/online';

/** Speaks the account's language. A browser fetches the catalogue, so offline it waits for the connection. */
export function useSpokenLanguage(language: string | undefined): void {
  const { webPage } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!language) return;
    speak(language).catch(() => {
      if (!online || !webPage) return;
      // A tab that has outlived its release asks for a file that the server no longer has.
      const { t } = translator;
      showToast(t('general.languageNotLoaded'), { label: t('general.reload'), onPress: webPage.reload });
    });
  }, [language, online, webPage]);
}
