import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import App from '../../App';
import { createPreviewPlatform } from './createPreviewPlatform';
import {
  applyDeviceSettings,
  loadDeviceSettings,
  saveDeviceSettings,
} from './deviceSettings';
import { setFontScale } from './fontScale';

// The native projects link these fonts. A browser has to download them.
const FONTS = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

// A phone draws no scrollbar tracks or focus outlines, and its multiline inputs grow with their text.
// It also keeps the layout of a covered screen, which react-native-screens removes in a browser.
const PHONE_STYLES = `
  * { scrollbar-width: none }
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div[style*='display: none'] { display: flex !important; visibility: hidden }`;

export const startApp = async () => {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PHONE_STYLES);
  document.adoptedStyleSheets.push(styleSheet);

  const [platform] = await Promise.all([
    createPreviewPlatform(),
    loadAsync(FONTS),
  ]);
  applyDeviceSettings(platform, loadDeviceSettings());

  // The frame's controls and the end-to-end tests use these.
  window.previewPlatform = platform;
  window.updateDeviceSettings = changes =>
    applyDeviceSettings(platform, saveDeviceSettings(changes));
  window.setFontScale = setFontScale;

  // An end-to-end test can define this to alter a fake before the first render.
  window.configurePreviewPlatform?.(platform);

  registerRootComponent(() => <App platform={platform} />);
};
