import { eventFields, eventLimits } from '@porchlight/common/contracts/events';
import { characterCount, truncate } from '@porchlight/common/contracts/fields';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { compile } from 'html-to-text';
import type { Details, Timing } from '../../models/eventShapes';
import type { Component } from './components';
import { isFromPorchlight } from './identity';
import { readDuration } from './stamps';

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
function withoutHtml(text: string): string {
  const hasMarkup = markup.test(text);
  if (!hasMarkup && !entity.test(text)) return text;
  const html = text.replace(ampersandOfNoEntity, '&amp;').replace(hasMarkup ? bracketOfNoTag : /</g, '&lt;');
  return convert(html).replace(/\n{3,}/g, '\n\n');
}

const sources = { title: 'summary', place: 'location', note: 'description' } as const;
type TextField = keyof typeof sources;

function wholeText(event: Component, field: TextField): string {
  // Outlook may give a note as HTML alone.
  const written = event.text(sources[field]) || (field === 'note' ? event.text('x-alt-desc') : '');
  return (isFromPorchlight(event) ? written : withoutHtml(written)).replaceAll('\0', '').normalize();
}

const isTooLong = (text: string, field: TextField): boolean =>
  text.length > eventLimits[field] && characterCount(text) > eventLimits[field];

export const needsShortening = (event: Component): boolean =>
  (Object.keys(sources) as TextField[]).some((field) => isTooLong(wholeText(event, field), field));

export function textOf(event: Component, field: TextField): string {
  const text = wholeText(event, field);
  const kept = isTooLong(text, field) ? `${truncate(text, eventLimits[field] - 1)}…` : text;
  return eventFields.shape[field].safeParse(kept).data ?? '';
}

function reminderOf(alarm: Component, { start, end }: Timing): number | undefined {
  const [trigger] = alarm.all('trigger');
  // Apple marks "no alert" with an alarm whose action is NONE.
  if (alarm.name !== 'VALARM' || !trigger || alarm.is('action', 'NONE')) return undefined;
  const offset = readDuration(trigger.value);
  const at = offset
    ? (trigger.parameters.related?.toUpperCase() === 'END' ? end : start) +
      offset.days * DAY +
      offset.milliseconds
    : Date.parse(trigger.value.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\d)Z?$/, '$1-$2-$3:$4:$5Z'));
  return eventFields.shape.reminderMin.safeParse(Math.round((start - at) / MINUTE)).data ?? undefined;
}

export function readDetails(event: Component, timing: Timing, fallbackTitle: string): Details {
  return {
    title: textOf(event, 'title') || fallbackTitle,
    place: textOf(event, 'place'),
    note: textOf(event, 'note'),
    busy: !event.is('transp', 'TRANSPARENT') && !event.is('x-microsoft-cdo-busystatus', 'FREE'),
    reminderMin:
      event.children.map((alarm) => reminderOf(alarm, timing)).find((minutes) => minutes !== undefined) ??
      null,
  };
}
