import { DEV_PORTS } from '../constants';
import { resolveEmulatorHost } from '../resolveEmulatorHost';

/** The stack that this page uses. */
export const browserAddress = {
  host: resolveEmulatorHost(window.location.host),
  ports: window.devStackPorts ?? DEV_PORTS,
};
