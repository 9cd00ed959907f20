import { signInLimits } from '@porchlight/common/contracts/signIn';
import type { Language } from '@porchlight/common/locales/languages';
import escape from 'escape-html';
import type { Mail } from '../../gateways/mailer';
import { translatorFor } from '../../lib/i18n';
import { lanternFile } from '../../paths';

const FONT = "font-family:Roboto,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const LANTERN_ID = 'lantern@porchlight';

/** Tables and inline styles, since that is all that mail programs agree on. */
export function signInMail(to: string, language: Language, link: string, code: string): Mail {
  const t = translatorFor(language);
  const subject = t('signIn.mail.subject');
  const heading = t('signIn.mail.heading');
  const intro = t('signIn.mail.intro');
  const orCode = t('signIn.mail.orCode');
  const lasts = t('signIn.mail.lasts', { minutes: signInLimits.minutes });
  const ignore = t('signIn.mail.ignore');
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escape(subject)}</title>
</head>
<body style="margin:0;background:#F6F5F3">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F6F5F3"><tr>
<td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;word-break:${language === 'ko' ? 'keep-all' : 'normal'}">
  <tr><td align="center" style="${FONT};font-size:16px;line-height:22px;color:#1B1A18;background:#FFFFFF;border-radius:16px;padding:32px 24px">
    <img src="cid:${LANTERN_ID}" width="72" height="72" alt="${escape(t('general.appName'))}">
    <h1 style="margin:16px 0 8px;font-size:24px;line-height:32px">${escape(heading)}</h1>
    <p style="margin:0 0 24px;color:#66625D">${escape(intro)}</p>
    <a href="${escape(link)}" style="display:block;padding:13px 16px;border-radius:8px;background:#B25400;color:#FFFFFF;font-weight:bold;text-decoration:none">${escape(subject)}</a>
    <p style="margin:24px 0 8px;color:#66625D">${escape(orCode)}</p>
    <p style="margin:0;padding:14px 0 14px 8px;border-radius:12px;background:#FFF3E6;font-size:32px;line-height:40px;font-weight:bold;letter-spacing:8px">${code}</p>
    <p style="margin:16px 0 0;font-size:13px;line-height:18px;color:#66625D">${escape(lasts)}</p>
  </td></tr>
  <tr><td align="center" style="${FONT};font-size:13px;line-height:18px;color:#66625D;padding:16px 24px 0">${escape(ignore)}</td></tr>
  </table>
</td>
</tr></table>
</body>
</html>`;
  return {
    to,
    subject,
    html,
    text: [heading, `${intro}\n${link}`, `${orCode}\n${code}`, lasts, ignore].join('\n\n'),
    attachments: [{ path: lanternFile, filename: 'porchlight.png', cid: LANTERN_ID }],
  };
}
