// Hermes keeps the offsets of the zone that it started in, and only a reload makes it read them again.
import { MINUTE } from '@porchlight/common/durations';
import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { confirm, useFeedback } from '../../components/feedback';
import { onAppReturn } from '../../utils/appState';
import { deviceZone } from '../../utils/dates';
import { i18n } from '../../utils/i18n';

const guards = new Set<() => boolean>();

export function guardReload(wouldLose: () => boolean): () => void {
  guards.add(wouldLose);
  return () => void guards.delete(wouldLose);
}

const hasUnsavedWork = (): boolean =>
  useFeedback.getState().openSheets > 0 || [...guards].some((wouldLose) => wouldLose());

const confirmReload = (): Promise<boolean> =>
  confirm({
    title: i18n.t('general.newZone.title'),
    message: i18n.t(hasUnsavedWork() ? 'general.newZone.unsaved' : 'general.newZone.message'),
    action: i18n.t('general.reload'),
    cancelLabel: i18n.t('general.newZone.later'),
  });

/** Reloads unasked only as the user returns, with nothing to lose. Otherwise it asks, and again each minute. */
export function reloadOnZoneChange(): () => void {
  const zoneAtStart = deviceZone();
  async function check(isReturning: boolean): Promise<void> {
    if (deviceZone() === zoneAtStart || useFeedback.getState().question) return;
    if ((isReturning && !hasUnsavedWork()) || (await confirmReload())) await reloadAppAsync('New time zone');
  }
  const stopListening = onAppReturn(() => void check(true));
  const timer = setInterval(() => AppState.currentState === 'active' && void check(false), MINUTE);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
