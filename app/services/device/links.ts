import {Linking} from 'react-native';

// The system repeats the launch link for as long as the app runs.
let launchLinkDelivered = false;

/** Reports each link that opens the app once, the one that launched it too. */
export function watchLinks(listener: (url: string) => void): () => void {
  let watching = true;
  void Linking.getInitialURL().then(url => {
    if (url && watching && !launchLinkDelivered) {
      launchLinkDelivered = true;
      listener(url);
    }
  });
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => {
    watching = false;
    subscription.remove();
  };
}

/** Rejects where no browser is allowed, as under parental controls. */
export async function openExternal(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const openSignInPage = openExternal;
