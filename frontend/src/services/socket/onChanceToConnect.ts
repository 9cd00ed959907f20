import NetInfo from '@react-native-community/netinfo';
import { onAppReturn } from '../../utils/appState';
import { stopAll, type StopListening } from '../../utils/listeners';

// Its own probe calls an outside host. Only our server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the app comes to the front or the network changes. */
export function onChanceToConnect(listener: () => void): StopListening {
  let known: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && network !== known) listener();
    known = network;
  });
  return stopAll([stopWatchingNetwork, onAppReturn(listener)]);
}
