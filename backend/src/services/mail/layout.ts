import { readFile } from 'node:fs/promises';
import type { Language } from '@porchlight/common/locales/languages';
import escape from 'escape-html';
import type { Mail } from '../../gateways/mailer';
import { translatorFor } from '../../lib/i18n';
import { lanternFile } from '../../paths';

export interface Link {
  label: string;
  url: string;
}

/** Every string is plain text, and is escaped here. */
export type Block =
  | { type: 'heading' | 'subheading' | 'text' | 'small' | 'code'; text: string }
  | { type: 'cover'; colour: string; caption: string; title: string; lines: string[]; isStruck?: boolean }
  | { type: 'list'; colour: string; caption: string; items: (Link & { detail: string })[] }
  /** On a page, `posts` makes it send a POST to its address. */
  | ({ type: 'button'; posts?: boolean } & Link);

export interface MailContent {
  language: Language;
  subject: string;
  blocks: Block[];
  footer?: string;
  links?: Link[];
}

const LANTERN_ID = 'lantern@porchlight';
const FONT = "font-family:Roboto,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const SMALL = 'font-size:13px;line-height:18px;color:#66625D';
const TITLE = 'margin:0;font-size:24px;line-height:32px';
const BUTTON = `display:block;box-sizing:border-box;width:100%;padding:13px 16px;border:0;border-radius:8px;background:#B25400;color:#FFFFFF;${FONT};font-size:16px;line-height:22px;font-weight:bold;text-align:center;text-decoration:none;cursor:pointer`;

// Inline styles give way only to !important.
const DARK = `@media (prefers-color-scheme:dark){
.ground{background:#000000!important}
.card{background:#1B1A18!important}
.card,.ink{color:#FFFFFF!important}
.muted{color:#A6A29C!important}
.line{border-color:#2C2A27!important}
.wash{background:#33240F!important}
.button{background:#FFA640!important;color:#1A0F00!important}}`;

const withBreaks = (text: string): string => escape(text).replaceAll('\n', '<br>');

const table = (rows: string, style = ''): string =>
  `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;${style}">${rows}</table>`;

/** What follows a line break is set smaller. */
function coverLineHtml(line: string): string {
  const [main = '', ...details] = line.split('\n');
  const below = details.map(
    (detail) => `<div style="padding-bottom:4px;font-size:13px;line-height:18px">${escape(detail)}</div>`,
  );
  return `<div style="padding-top:4px">${escape(main)}</div>${below.join('')}`;
}

function blockHtml(block: Block): string {
  switch (block.type) {
    case 'heading':
      return `<h1 style="${TITLE}">${escape(block.text)}</h1>`;
    case 'subheading':
      return `<h2 style="margin:8px 0 -8px;font-size:18px;line-height:24px">${escape(block.text)}</h2>`;
    case 'text':
      return `<p dir="auto" style="margin:0">${withBreaks(block.text)}</p>`;
    case 'small':
      return `<p class="muted" style="margin:0;${SMALL}">${withBreaks(block.text)}</p>`;
    case 'code':
      return `<p class="wash" style="margin:0;padding:14px 0 14px 8px;border-radius:12px;background:#FFF3E6;font-size:32px;line-height:40px;font-weight:bold;letter-spacing:8px;text-align:center">${escape(block.text)}</p>`;
    case 'cover':
      return table(`<tr><td style="padding:16px;border-radius:12px;background:${escape(block.colour)};color:#FFFFFF">
<div style="font-size:13px;line-height:18px;font-weight:bold">${escape(block.caption)}</div>
<h1 dir="auto" style="${TITLE};padding:2px 0 4px${block.isStruck ? ';text-decoration:line-through' : ''}">${escape(block.title)}</h1>
${block.lines.map(coverLineHtml).join('\n')}
</td></tr>`);
    case 'list':
      return [
        `<h2 style="margin:0;padding:4px 0 8px;font-size:16px;line-height:22px"><span style="display:inline-block;width:12px;height:12px;margin-right:8px;border-radius:6px;background:${escape(block.colour)}"></span>${escape(block.caption)}</h2>`,
        ...block.items.map(
          ({ label, url, detail }) =>
            `<a class="ink line" href="${escape(url)}" style="display:block;padding:11px 0;border-top:1px solid #E6E3DF;color:#161412;text-decoration:none">${escape(label)}${detail && `<br><span class="muted" style="${SMALL}">${escape(detail)}</span>`}</a>`,
        ),
      ].join('\n');
    case 'button':
      return block.posts
        ? `<form method="post" action="${escape(block.url)}" style="margin:0"><button class="button" style="${BUTTON}">${escape(block.label)}</button></form>`
        : `<a class="button" href="${escape(block.url)}" style="${BUTTON}">${escape(block.label)}</a>`;
  }
}

const linkText = ({ label, url }: Link): string => `${label}:\n${url}`;

function blockText(block: Block): string {
  switch (block.type) {
    case 'cover':
      return [block.caption, block.title, ...block.lines].join('\n');
    case 'list':
      return [
        block.caption,
        ...block.items.map(({ label, detail }) => `- ${label}${detail && `\n  ${detail}`}`),
      ].join('\n');
    case 'button':
      return linkText(block);
    default:
      return block.text;
  }
}

/** Tables and inline styles, since that is all that mail programs agree on. */
function layoutHtml(content: MailContent, lanternUrl: string): string {
  const { language, subject, blocks, footer = '', links = [] } = content;
  const brand = `<img src="${lanternUrl}" width="36" height="36" alt="" style="vertical-align:middle;margin-right:10px"><span style="vertical-align:middle;font-size:20px;font-weight:bold">${escape(translatorFor(language)('general.appName'))}</span>`;
  const card = [brand, ...blocks.map(blockHtml)]
    .map(
      (html) =>
        `<tr><td style="padding-bottom:16px;${FONT};font-size:16px;line-height:22px">${html}</td></tr>`,
    )
    .join('\n');
  const footerLinks = links
    .map(
      ({ label, url }) =>
        `<a class="muted" href="${escape(url)}" style="display:inline-block;padding:6px 0;color:#66625D">${escape(label)}</a>`,
    )
    .join(' · ');
  const column = table(
    `<tr><td class="card" align="left" style="padding:20px 20px 4px;border-radius:16px;background:#FFFFFF;color:#161412">${table(card)}</td></tr>
<tr><td class="muted" align="center" style="padding:16px 20px 0;${FONT};${SMALL}"><div>${escape(footer)}</div>${footerLinks}</td></tr>`,
    `max-width:480px;overflow-wrap:anywhere;word-break:${language === 'ko' ? 'keep-all' : 'normal'}`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no,date=no,address=no">
<meta name="color-scheme" content="light dark">
<title>${escape(subject)}</title>
<style>${DARK}</style>
</head>
<body class="ground" style="margin:0;background:#F6F5F3">
${table(`<tr><td role="main" class="ground" align="center" style="padding:20px 16px;background:#F6F5F3">${column}</td></tr>`)}
</body>
</html>`;
}

/** The same layout, as a page that loads nothing else. */
export const pageHtml = async (content: MailContent): Promise<string> =>
  layoutHtml(content, `data:image/png;base64,${await readFile(lanternFile, 'base64')}`);

/** The layout of every mail, as HTML for light and dark and as plain text. */
export function composeMail(to: string, content: MailContent, attachments: Mail['attachments'] = []): Mail {
  const { subject, blocks, footer = [], links = [] } = content;
  return {
    to,
    subject,
    html: layoutHtml(content, `cid:${LANTERN_ID}`),
    text: [blocks.map(blockText), footer, links.map(linkText)].flat().join('\n\n'),
    attachments: [{ path: lanternFile, filename: 'porchlight.png', cid: LANTERN_ID }, ...attachments],
  };
}
