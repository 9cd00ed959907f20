export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.className = className;
  made.append(...children);
  return made;
}

export function button(
  className: string,
  onPress: (event: MouseEvent) => void,
  ...children: (Node | string)[]
): HTMLButtonElement {
  const made = element('button', className, ...children);
  made.type = 'button';
  made.addEventListener('click', onPress);
  // A press would otherwise move the caret and raise the keyboard.
  made.addEventListener('mousedown', (event) => event.preventDefault());
  return made;
}

const SVG = 'http://www.w3.org/2000/svg';

const outlines = {
  calendar: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  chevron: 'M7 10l5 5 5-5',
  plus: 'M12 5v14M5 12h14',
  cross: 'M7 7l10 10M17 7L7 17',
};

export function icon(name: keyof typeof outlines): SVGElement {
  const drawing = document.createElementNS(SVG, 'svg');
  drawing.setAttribute('viewBox', '0 0 24 24');
  drawing.setAttribute('aria-hidden', 'true');
  drawing.appendChild(document.createElementNS(SVG, 'path')).setAttribute('d', outlines[name]);
  return drawing;
}
