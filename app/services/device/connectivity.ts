import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll Google. Our own requests tell whether the server answers,
// and a server on the local network needs no internet.
NetInfo.configure({reachabilityShouldRun: () => false});

/** A hint only: fires with the first state, and then with each change. */
export function watchConnection(
  listener: (online: boolean) => void,
): () => void {
  let last: boolean | undefined;
  return NetInfo.addEventListener(({isConnected}) => {
    // An unknown state counts as online, so that a request is at least tried.
    const online = isConnected !== false;
    if (online !== last) {
      last = online;
      listener(online);
    }
  });
}
