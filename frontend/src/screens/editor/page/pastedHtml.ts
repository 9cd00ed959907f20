import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

extend([names]);

/** A page's own white, grey or dark ground is copied along with its words, and is no highlight. */
function isMarkerInk(background: string): boolean {
  const { s, l, a } = colord(background).toHsl();
  return a > 0.2 && s > 50 && l > 40 && l <= 90;
}

/** Word writes a list as paragraphs that each name their level and start with a drawn bullet or number. */
function rebuildWordLists(page: Document): void {
  let open: { level: number; list: Element }[] = [];
  for (const paragraph of page.querySelectorAll('p[style*="mso-list"]')) {
    const bullet = paragraph.querySelector('span[style*="mso-list"]');
    if (!bullet) continue;
    const marker = bullet.textContent.trim();
    const kind = /^\d|[.)]$/.test(marker) ? 'ol' : 'ul';
    const level = Number(/\blevel(\d)/.exec(paragraph.getAttribute('style') ?? '')?.[1] ?? 1);
    bullet.remove();
    if (paragraph.previousElementSibling !== open[0]?.list) open = [];
    open = open.filter(
      (each) => each.level < level || (each.level === level && each.list.localName === kind),
    );
    const innermost = open.at(-1);
    if (innermost?.level !== level) {
      const list = page.createElement(kind);
      list.setAttribute('start', /(\d+)\W?$/.exec(marker)?.[1] ?? '1');
      if (innermost) innermost.list.lastElementChild?.append(list);
      else paragraph.before(list);
      open.push({ level, list });
    }
    open.at(-1)?.list.appendChild(page.createElement('li')).append(paragraph);
  }
}

/** Posts have no tables, so a row becomes a line. The cells of one that only lays out a mail become blocks. */
function flattenTables(page: Document): void {
  for (const row of page.querySelectorAll('tr')) {
    const cells = [...row.cells];
    if (cells.length < 2 || row.querySelector('table, ul, ol, blockquote, h1, h2, h3, h4, h5, h6')) continue;
    for (const block of row.querySelectorAll('p, div, br')) block.replaceWith(...block.childNodes, ' ');
    const line = page.createElement('p');
    const filled = cells.slice(0, cells.findLastIndex((cell) => cell.textContent.trim()) + 1);
    filled.forEach((cell, index) => line.append(index ? ' | ' : '', ...cell.childNodes));
    row.replaceWith(line);
  }
  for (const part of page.querySelectorAll('table, caption, thead, tbody, tfoot, tr, td, th')) {
    const block = page.createElement('div');
    while (part.firstChild) block.append(part.firstChild);
    part.replaceWith(block);
  }
}

/** Mail and notes apps write a blank line as a break in a div, and Google Docs as one between paragraphs. */
function keepBlankLines(page: Document): void {
  for (const lineBreak of page.querySelectorAll('br:not(.Apple-interchange-newline)')) {
    const block = lineBreak.closest('div, p');
    const isAlone = block?.localName === 'div' && block.childElementCount === 1 && !block.textContent.trim();
    if (isAlone || /^(P|UL|OL|H\d)$/.test(lineBreak.previousSibling?.nodeName ?? ''))
      lineBreak.replaceWith(page.createElement('p'));
  }
}

/** Rewrites what documents and web pages say in their own ways. The schema then drops whatever posts lack. */
export function translatePastedHtml(html: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  rebuildWordLists(page);
  flattenTables(page);
  keepBlankLines(page);
  for (const span of page.querySelectorAll<HTMLElement>('span[style*="background"]')) {
    if (!isMarkerInk(span.style.backgroundColor)) continue;
    const mark = page.createElement('mark');
    mark.append(...span.childNodes);
    span.append(mark);
  }
  return page.body.innerHTML;
}
