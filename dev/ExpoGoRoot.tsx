import Constants from 'expo-constants';
import { App } from '../App';
import { expoSecureStorage } from '../src/lib/secureStorage';
import { DEV_PORTS } from './constants';
import { createDevServices } from './createDevServices';
import { resolveEmulatorHost } from './resolveEmulatorHost';

const host = resolveEmulatorHost(Constants.expoConfig?.hostUri);
const services = createDevServices(
  { host, ports: DEV_PORTS },
  { secureStorage: expoSecureStorage },
);

export function ExpoGoRoot() {
  return <App services={services} />;
}
