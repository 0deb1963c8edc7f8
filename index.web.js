/* eslint-env browser */
import {registerRootComponent} from 'expo';
import './app/config/validation';
import App from './App';

// On phones, the native projects bundle these fonts.
const FONTS = {
  'Inter-Regular': require('./assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('./assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('./assets/fonts/Inter-Bold.ttf'),
  'Inter-Italic': require('./assets/fonts/Inter-Italic.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

for (const [family, url] of Object.entries(FONTS)) {
  const font = new FontFace(family, `url("${url}")`);
  document.fonts.add(font);
  // Fetched now, because a screen that needs it may first be opened offline.
  void font.load();
}

registerRootComponent(App);
