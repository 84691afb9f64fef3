import { App } from '../../App';
import type { AppStore } from '../../src/store/types';
import { createDevServices } from '../createDevServices';
import { createBrowserSecureStorage } from '../fakes/browserSecureStorage';
import { createNetworkSwitch } from '../fakes/networkSwitch';
import { createBrowserAuthPersistence } from './authPersistence';
import { browserAddress } from './browserAddress';
import { createBrowserSystemSettings, setAppVisible } from './browserSystemSettings';
import './coveredScreens.css';
import { CONTROLS_READY_EVENT } from './devControls';
import { installQrDecoder } from './qrDecoder';
import { installVirtualCamera } from './virtualCamera';

// After a failed request, Firestore's browser transport loads an image from google.com.
document.head.insertAdjacentHTML(
  'beforeend',
  `<meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:">`,
);

const camera = installVirtualCamera();
const decoder = installQrDecoder();
const devServices = createDevServices(browserAddress, {
  secureStorage: createBrowserSecureStorage(localStorage),
  createAuthPersistence: createBrowserAuthPersistence,
});
const network = createNetworkSwitch(window.fetch.bind(window), devServices.networkStatus);
window.fetch = network.fetch;

const services = {
  ...devServices,
  networkStatus: network.networkStatus,
  systemSettings: createBrowserSystemSettings(camera),
};

function publishControls(store: AppStore): void {
  const { pushService, mediaStore } = services;
  window.devControls = { store, camera, decoder, network, pushService, mediaStore, setAppVisible };
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));
}

export function BrowserRoot() {
  return <App services={services} onStoreCreated={publishControls} />;
}
