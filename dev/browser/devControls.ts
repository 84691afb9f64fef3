import type { AppStore } from '../../src/store/types';
import type { EmulatorAddress } from '../constants';
import type { FakeMediaStore } from '../fakes/fakeMediaStore';
import type { FakePushService } from '../fakes/fakePushService';
import type { NetworkSwitch } from '../fakes/networkSwitch';
import type { DecoderActivity } from './qrDecoder';
import type { VirtualCamera } from './virtualCamera';

/** Dispatched on the parent window each time the app in the frame sets `devControls`. */
export const CONTROLS_READY_EVENT = 'devcontrolsready';

/** How the dev panel, the browser tests and the benchmarks operate the simulated phone. */
export type DevControls = {
  store: AppStore;
  camera: VirtualCamera;
  decoder: DecoderActivity;
  network: NetworkSwitch;
  pushService: FakePushService;
  mediaStore: FakeMediaStore;
  setAppVisible(isVisible: boolean): void;
};

declare global {
  interface Window {
    devControls?: DevControls;
    /** Set before the bundle runs to use a stack other than that of `npm run dev`. */
    devStackPorts?: EmulatorAddress['ports'] & { inbox: number };
  }
}
