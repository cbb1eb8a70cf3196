import { useEffect, useState } from 'react';
import { DevSettings, Linking, Platform } from 'react-native';

const MENU_URL_PARAMETER = 'devMenu';

/** Keeps a reload of the preview from opening the menu again. */
function removeMenuParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete(MENU_URL_PARAMETER);
  window.history.replaceState(null, '', url);
}

/** Opens the menu from the phone's developer menu, or from a URL that has MENU_URL_PARAMETER. */
export function useDevMenuVisibility(): { isVisible: boolean; closeMenu: () => void } {
  const [isVisible, setVisible] = useState(false);

  useEffect(() => {
    const handleUrl = (url: string | null): void => {
      if (url && new URL(url).searchParams.has(MENU_URL_PARAMETER)) setVisible(true);
    };
    void Linking.getInitialURL().then(handleUrl);
    if (Platform.OS === 'web') return undefined;

    DevSettings.addMenuItem('Ttobak dev menu', () => setVisible(true));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  function closeMenu(): void {
    setVisible(false);
    if (Platform.OS === 'web') removeMenuParameter();
  }

  return { isVisible, closeMenu };
}
