import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its own probe calls an outside host. Only our server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the app comes to the front or the network changes. Gives back a function that stops it. */
export function onChanceToConnect(listener: () => void): () => void {
  let known: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && network !== known) listener();
    known = network;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
