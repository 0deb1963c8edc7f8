/** Reports each link that opens the app once, the one that launched it too. */
export function watchLinks(listener: (url: string) => void): () => void {
  const takeLink = (): void => {
    const {href, hash} = window.location;
    // The token must not stay in the address bar or in the history.
    window.history.replaceState(window.history.state, '', '/');
    if (hash) {
      listener(href);
    }
  };
  takeLink();
  window.addEventListener('hashchange', takeLink);
  return () => window.removeEventListener('hashchange', takeLink);
}

export async function openExternal(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function openSignInPage(url: string): Promise<void> {
  window.location.assign(url);
}
