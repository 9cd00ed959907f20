import { compile } from 'html-to-text';

/** A lone "<b>" or "<ana@example.com>" is more likely typed than markup. */
const markup =
  /<(br|hr)\s*\/?>|<\/(a|b|i|u|p|em|strong|span|div|font|ul|ol|li|h[1-6]|table|blockquote|body|html(-blob)?)>/i;
const entity =
  /&(amp|lt|gt|quot|apos|nbsp|[lr][sd]quo|[mn]dash|hellip|szlig|[a-z](acute|grave|uml|tilde)|#\d+|#x[\da-f]+);/i;
const bracketOfNoTag = /<(?!!|\/?[a-z][a-z\d-]*(:[a-z]+)?(\s|\/?>))/gi;
/** A parser would read the "&copy=" or "&region=" of a bare address as a sign. */
const ampersandOfNoEntity = /&(?!#?\w{1,32};)/g;

const convert = compile({
  wordwrap: false,
  // Google mixes real line breaks with its tags.
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ', leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    {
      selector: 'table',
      format: 'dataTable',
      options: { uppercaseHeaderCells: false, maxColumnWidth: Infinity },
    },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

/** Google and many websites put HTML where plain text is due. Any other text comes back as it is. */
export function withoutHtml(text: string): string {
  const hasMarkup = markup.test(text);
  if (!hasMarkup && !entity.test(text)) return text;
  const html = text.replace(ampersandOfNoEntity, '&amp;').replace(hasMarkup ? bracketOfNoTag : /</g, '&lt;');
  return convert(html).replace(/\n{3,}/g, '\n\n');
}
