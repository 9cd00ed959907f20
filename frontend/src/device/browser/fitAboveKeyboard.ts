function fitPage({ height, offsetTop, scale }: VisualViewport): void {
  const isCovered = scale === 1 && height < document.documentElement.clientHeight - 1;
  // Containment makes the body the frame of sheets, dialogs and toasts too, which are fixed.
  const fitted = {
    position: 'fixed',
    inset: `${offsetTop}px 0 auto`,
    height: `${height}px`,
    contain: 'layout',
  };
  for (const [name, value] of Object.entries(fitted))
    document.body.style.setProperty(name, isCovered ? value : null);
}

function revealFocusedField(): void {
  if (document.activeElement?.matches('input, textarea'))
    document.activeElement.scrollIntoView({ block: 'nearest' });
}

/** iOS lays its keyboard over the page and tells only the visual viewport. This shrinks the page, as Android does. */
export function fitAboveKeyboard(): void {
  const viewport = window.visualViewport;
  viewport?.addEventListener('scroll', () => fitPage(viewport));
  viewport?.addEventListener('resize', () => {
    fitPage(viewport);
    if (document.body.style.height) revealFocusedField();
  });
}
