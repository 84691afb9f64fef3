import { createStore } from 'zustand/vanilla';
import { drawScene, type PresentedCode } from './drawScene';

/** Unlike a real camera, this one runs on the app's thread, so an unchanged scene is drawn rarely. */
const IDLE_FRAME_INTERVAL_MS = 250;

const ERROR_NAMES = {
  denied: 'NotAllowedError',
  missing: 'NotFoundError',
  busy: 'NotReadableError',
};
export const CAMERA_STATUSES = ['available', 'denied', 'missing', 'busy'] as const;
export type CameraStatus = (typeof CAMERA_STATUSES)[number];

type CameraState = {
  /** Applies from the next permission request or stream; it does not end a live stream. */
  status: CameraStatus;
  codes: PresentedCode[];
  /** Calls to `getUserMedia`, permission requests included. */
  requestCount: number;
};

export type VirtualCamera = ReturnType<typeof installVirtualCamera>;

/** Replaces the browser's camera with a canvas that shows `state.codes` as QR codes. */
export function installVirtualCamera() {
  const state = createStore<CameraState>(() => ({
    status: 'available',
    codes: [],
    requestCount: 0,
  }));
  const streams: MediaStream[] = [];

  function openStream(): MediaStream {
    const canvas = document.createElement('canvas');
    const stream = canvas.captureStream();
    for (const track of stream.getTracks()) {
      // expo-camera mirrors a stream that does not face the environment.
      const settings = { ...track.getSettings(), facingMode: 'environment' };
      track.getSettings = () => settings;
    }
    const frameTimer = setInterval(drawFrame, IDLE_FRAME_INTERVAL_MS);
    const unsubscribe = state.subscribe(drawFrame);

    function drawFrame() {
      if (!stream.active) {
        clearInterval(frameTimer);
        return unsubscribe();
      }
      const video = [...document.querySelectorAll('video')].find(
        ({ srcObject }) => srcObject === stream,
      );
      if (!video?.clientWidth) return;
      // expo-camera reports correct bounds only when the stream has the size of its element.
      canvas.width = video.clientWidth;
      canvas.height = video.clientHeight;
      drawScene(canvas, state.getState().codes);
    }
    streams.push(stream);
    return stream;
  }

  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const { status, requestCount } = state.getState();
    state.setState({ requestCount: requestCount + 1 });
    // As on a phone, the permission is granted even when the camera is missing or busy.
    const isPermissionRequest = constraints?.video === true;
    if (status === 'available' || (isPermissionRequest && status !== 'denied')) return openStream();
    throw new DOMException(`The virtual camera is ${status}.`, ERROR_NAMES[status]);
  };

  navigator.mediaDevices.enumerateDevices = async () => {
    const device = {
      kind: 'videoinput',
      label: 'Virtual back camera',
      deviceId: 'virtual',
      groupId: 'virtual',
    } as const;
    return state.getState().status === 'missing' ? [] : [{ ...device, toJSON: () => device }];
  };

  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (descriptor) => {
    const permission = await queryPermission(descriptor);
    if (descriptor.name !== 'camera') return permission;
    const { status, requestCount } = state.getState();
    const decision = status === 'denied' ? 'denied' : 'granted';
    return Object.defineProperty(permission, 'state', {
      value: requestCount > 0 ? decision : 'prompt',
    });
  };

  return { state, countLiveStreams: () => streams.filter(({ active }) => active).length };
}
