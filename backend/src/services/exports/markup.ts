import escapeHtml from 'escape-html';

/** HTML that is ready to send. Only `markup` makes it, so users' text cannot pass for it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
  return part ? part.source : '';
}

/** A template in which every value is escaped, unless it is markup already. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: String.raw({ raw: strings }, ...parts.map(sourceOf)),
});
