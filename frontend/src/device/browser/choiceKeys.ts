const arrowSteps: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function moveFocus(from: HTMLElement, step: number): void {
  const set = from.closest('[role=tablist], [role=radiogroup], [role=dialog], main');
  const peers = Array.from(
    set?.querySelectorAll<HTMLElement>(`[role=${from.role}]:not([aria-disabled])`) ?? [],
  );
  peers.at((peers.indexOf(from) + step) % peers.length)?.focus();
}

function choose(choice: HTMLElement): void {
  const set = choice.closest('[role=radiogroup]');
  const { ariaLabel } = choice;
  choice.click();
  // Choosing a day of the next month turns to that month, and the focus follows the day to its new place.
  requestAnimationFrame(() => {
    if (!choice.isConnected || choice.ariaLabel !== ariaLabel)
      set?.querySelector<HTMLElement>('[aria-checked=true]')?.focus();
  });
}

/** Tabs, radios and checkboxes are plain elements, which take no keys by themselves. */
export function handleChoiceKey(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;
  if (!target.matches('div:is([role=tab], [role=radio], [role=checkbox])')) return;
  const step = arrowSteps[key];
  if (key === ' ' || key === 'Enter') {
    event.preventDefault();
    // Pressable would act on Enter a second time.
    event.stopPropagation();
    if (!event.repeat) choose(target);
  } else if (step && target.role !== 'checkbox') {
    event.preventDefault();
    moveFocus(target, step);
  }
}
