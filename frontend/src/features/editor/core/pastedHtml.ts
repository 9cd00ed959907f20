import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

extend([names]);

/** A page's own white, grey or dark ground is copied along with its words, and is no highlight. */
function isMarkerInk(background: string): boolean {
  const { s, l, a } = colord(background).toHsl();
  return a > 0.2 && s > 50 && l > 40 && l <= 90;
}

/** Word writes a list as paragraphs that each start with a drawn bullet or number. */
function rebuildWordLists(page: Document): void {
  for (const paragraph of page.querySelectorAll('p[style*="mso-list"]')) {
    const bullet = paragraph.querySelector('span[style*="mso-list"]');
    if (!bullet) continue;
    const kind = /^\s*\w+[.)]/.test(bullet.textContent) ? 'ol' : 'ul';
    bullet.remove();
    if (paragraph.previousElementSibling?.localName !== kind) paragraph.before(page.createElement(kind));
    paragraph.previousElementSibling?.appendChild(page.createElement('li')).append(paragraph);
  }
}

/** Rewrites what documents and web pages say in their own ways. The schema then drops whatever posts lack. */
export function translatePastedHtml(html: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  rebuildWordLists(page);
  for (const cell of page.querySelectorAll('td, th')) cell.append(' ');
  for (const span of page.querySelectorAll<HTMLElement>('span[style*="background"]')) {
    if (!isMarkerInk(span.style.backgroundColor)) continue;
    const mark = page.createElement('mark');
    mark.append(...span.childNodes);
    span.append(mark);
  }
  return page.body.innerHTML;
}
