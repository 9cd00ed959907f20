import { legalPath, type LegalPage } from '@porchlight/common/contracts/legal';
import { legal as en } from '@porchlight/common/locales/en/legal';
import { legal as es } from '@porchlight/common/locales/es/legal';
import { legal as ja } from '@porchlight/common/locales/ja/legal';
import { legal as ko } from '@porchlight/common/locales/ko/legal';
import type { Language } from '@porchlight/common/locales/languages';
import { legal as pl } from '@porchlight/common/locales/pl/legal';
import { appPath, screenPath } from '@porchlight/common/rules/screenPaths';
import { addressOfSender } from '../gateways/mailer';
import type { Settings } from '../settings';
import { pageHtml, type Block } from './mail/layout';

const wordsIn = { en, es, pl, ja, ko };

export const legalPages = Object.keys(en.pages) as LegalPage[];

export const operatorEmail = ({ OPERATOR_EMAIL, MAIL_FROM }: Settings): string =>
  OPERATOR_EMAIL ?? addressOfSender(MAIL_FROM);

/** The operator's own page, which takes the place of ours. */
export const ownPageUrl = (settings: Settings, name: LegalPage): string | undefined =>
  ({
    privacy: settings.PRIVACY_URL,
    terms: settings.TERMS_URL,
    contact: settings.CONTACT_URL,
    deletion: undefined,
  })[name];

export function drawLegalPage(settings: Settings, name: LegalPage, language: Language): Promise<string> {
  const words = wordsIn[language];
  const { title, intro, sections } = words.pages[name];
  const email = operatorEmail(settings);
  const operator = [
    settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).hostname,
    settings.OPERATOR_ADDRESS,
    email,
  ];
  const actions: Partial<Record<LegalPage, Block[]>> = {
    contact: [{ type: 'button', label: words.write, url: `mailto:${email}` }],
    deletion: [{ type: 'button', label: words.goToDeletion, url: appPath(screenPath('DeleteAccount')) }],
  };
  const lastSection = { heading: words.operator, text: operator.filter(Boolean).join('\n') };
  return pageHtml({
    language,
    subject: `${title} · Porchlight`,
    blocks: [
      { type: 'heading', text: title },
      { type: 'text', text: intro },
      ...(actions[name] ?? []),
      ...[...Object.values(sections), lastSection].flatMap(({ heading, text }): Block[] => [
        { type: 'subheading', text: heading },
        ...text.split('\n\n').map((paragraph): Block => ({ type: 'text', text: paragraph })),
      ]),
    ],
    links: legalPages
      .filter((other) => other !== name)
      .map((other) => ({ label: words.pages[other].title, url: legalPath(other, language) })),
  });
}
