// The History API tells neither which way a move went nor who made it, and Safari before 26.2 has no Navigation
// API. React Navigation replaces each entry's state, so what must be known of an entry is added as it is written.

const EPOCH_KEY = 'historyEpoch';
const HOME = '/app/';

interface Stamp {
  /** Counts from the entry that loaded the page. */
  position: number;
  /** Entries of an earlier epoch belong to a session that has ended. */
  epoch: string | null;
}

const native = {
  pushState: history.pushState.bind(history),
  replaceState: history.replaceState.bind(history),
  go: history.go.bind(history),
};
const backHandlers = new Set<() => void>();
let position = 0;
/** Where the app itself is going, which is no press of Back. */
let requested: number | undefined;
let afterReturn: (() => void) | undefined;
let isFirstDoubled = false;

const currentStamp = (): Partial<Stamp> => (history.state as Partial<Stamp> | null) ?? {};
const stamped = (state: object | null): Stamp => ({
  ...state,
  position,
  epoch: localStorage.getItem(EPOCH_KEY),
});

/** Stamps the entry that was reached, and wipes it if it was an ended session's. Gives whether it was. */
function adoptEntry(): boolean {
  const { epoch } = currentStamp();
  const isStale = epoch !== undefined && epoch !== localStorage.getItem(EPOCH_KEY);
  if (isStale) native.replaceState(stamped(null), '', HOME);
  else if (epoch === undefined) native.replaceState(stamped(currentStamp()), '');
  return isStale;
}

function handlePopState(event: PopStateEvent): void {
  const [from, asked, onReturn] = [position, requested, afterReturn];
  // An address typed with another fragment makes an entry with no state.
  position = currentStamp().position ?? from + 1;
  requested = afterReturn = undefined;
  const onBack = [...backHandlers].at(-1);

  if (onReturn) {
    event.stopImmediatePropagation();
    onReturn();
  } else if (onBack && position < from && position !== asked) {
    event.stopImmediatePropagation();
    afterReturn = onBack;
    native.go(from - position);
  } else if (adoptEntry() && position < from && position > 0) {
    event.stopImmediatePropagation();
    history.go(-1);
  } else if (isFirstDoubled && position === 0) {
    native.go(-1);
  }
}

/** Call it before anything else reads the address or listens for `popstate`. */
export function trackHistory(): void {
  position = currentStamp().position ?? 0;
  adoptEntry();
  history.replaceState = (state: object | null, ...rest) => native.replaceState(stamped(state), ...rest);
  history.pushState = (state: object | null, ...rest) => {
    position += 1;
    native.pushState(stamped(state), ...rest);
  };
  history.go = (steps = 0) => {
    requested = position + steps;
    native.go(steps);
  };
  addEventListener('popstate', handlePopState);
}

export function forgetHistory(): void {
  localStorage.setItem(EPOCH_KEY, String(Math.random()));
  history.replaceState(null, '');
}

export function catchBack(onBack: () => void): () => void {
  // A Back that leaves the page cannot be undone, so the first entry is doubled. Browsers skip one made before a tap.
  if (position === 0 && navigator.userActivation?.hasBeenActive !== false) {
    isFirstDoubled = true;
    history.pushState(history.state, '');
  }
  backHandlers.add(onBack);
  return () => backHandlers.delete(onBack);
}
