import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

const MIN_PANEL_WINDOW_WIDTH = 900;

/* eslint-disable @typescript-eslint/no-require-imports -- Each root runs only in its own host. */
function loadRootComponent() {
  if (Platform.OS !== 'web') {
    return (require('./ExpoGoRoot') as typeof import('./ExpoGoRoot')).ExpoGoRoot;
  }
  if (window.parent === window && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    return (require('./panel/PanelRoot') as typeof import('./panel/PanelRoot')).PanelRoot;
  }
  return (require('./browser/BrowserRoot') as typeof import('./browser/BrowserRoot')).BrowserRoot;
}

registerRootComponent(loadRootComponent());
