import { use, useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useDevice } from '../contexts/device';
import { ScreenPlaceProvider } from '../contexts/screen';
import type { WebPage } from '../device/Device';
import { stopAll } from '../utils/listeners';

/** Like `useFocusEffect`, but it also works before sign-in, where there is no navigator. */
function useWhileOnTop(start: (page: WebPage) => (() => void) | null): void {
  const { webPage } = useDevice();
  const { navigation } = use(ScreenPlaceProvider);
  useEffect(() => {
    if (!webPage) return;
    let undo = (navigation?.isFocused() ?? true) ? start(webPage) : null;
    const stop = (): void => {
      undo?.();
      undo = null;
    };
    const ends = [
      navigation?.addListener('focus', () => (undo ??= start(webPage))),
      navigation?.addListener('blur', stop),
      stop,
    ];
    return stopAll(ends);
  }, [webPage, navigation, start]);
}

/** A ref for the view that takes the keyboard's focus when its screen comes to the top. */
export function useFocusHolder(): RefObject<View | null> {
  const view = useRef<View>(null);
  useWhileOnTop(useCallback((page) => view.current && page.holdFocus(view.current), []));
  return view;
}

/** A ref for a view in which a finger does not scroll while `isLocked` says so. */
export function useScrollLock(isLocked: () => boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  useWhileOnTop(useCallback((page) => view.current && page.lockScroll(view.current, isLocked), [isLocked]));
  return view;
}

export function usePageTitle(title: string): void {
  useWhileOnTop(useCallback((page) => page.setTitle(title), [title]));
}

export function usePageLanguage(): void {
  const { webPage } = useDevice();
  const { language } = useTranslation().i18n;
  useEffect(() => webPage?.setLanguage(language), [webPage, language]);
}

export function useBrowserBack(onBack: () => void, wanted = true): void {
  const { webPage } = useDevice();
  const goBack = useEffectEvent(onBack);
  useEffect(() => (wanted ? webPage?.catchBack(() => goBack()) : undefined), [webPage, wanted]);
}

export function useUnloadGuard(wouldLose: () => boolean): void {
  const { guardUnload } = useDevice();
  const check = useEffectEvent(wouldLose);
  useEffect(() => guardUnload(() => check()), [guardUnload]);
}
