import { signInLimits } from '@porchlight/common/contracts/signIn';
import type { Language } from '@porchlight/common/locales/languages';
import type { Mail } from '../../gateways/mailer';
import { translatorFor } from '../../lib/i18n';
import { composeMail } from '../mail/layout';

export function signInMail(to: string, language: Language, link: string, code: string): Mail {
  const t = translatorFor(language);
  const subject = t('signIn.mail.subject');
  return composeMail(to, {
    language,
    subject,
    blocks: [
      { type: 'heading', text: t('signIn.mail.heading') },
      { type: 'text', text: t('signIn.mail.intro') },
      { type: 'button', label: subject, url: link },
      { type: 'text', text: t('signIn.mail.orCode') },
      { type: 'code', text: code },
      { type: 'small', text: t('signIn.mail.lasts', { minutes: signInLimits.minutes }) },
    ],
    footer: t('signIn.mail.ignore'),
  });
}
