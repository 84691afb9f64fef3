import { memoize } from 'es-toolkit';
import { create as createQrCode } from 'qrcode';

const QUIET_ZONE_MODULES = 4;
const MIN_MODULE_PIXELS = 2;

export type PresentedCode = {
  text: string;
  /** The centre, from 0 to 1 across the camera image. Default 0.5. */
  x?: number;
  y?: number;
  /** The side, as a fraction of the image's shorter visible side. Default 0.4. */
  size?: number;
};

const encodeModules = memoize(
  (text: string) => createQrCode(text, { errorCorrectionLevel: 'L' }).modules,
);

export function drawScene(canvas: HTMLCanvasElement, codes: readonly PresentedCode[]): void {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return;
  context.fillStyle = '#344054';
  context.fillRect(0, 0, canvas.width, canvas.height);

  const shorterSide = Math.min(canvas.width, canvas.height, window.innerWidth);
  for (const { text, x = 0.5, y = 0.5, size = 0.4 } of codes) {
    const modules = encodeModules(text);
    const sideModules = modules.size + 2 * QUIET_ZONE_MODULES;
    const scale = Math.max(MIN_MODULE_PIXELS, Math.round((shorterSide * size) / sideModules));
    const left = Math.round(canvas.width * x - (sideModules * scale) / 2);
    const top = Math.round(canvas.height * y - (sideModules * scale) / 2);

    context.setTransform(scale, 0, 0, scale, left, top);
    context.fillStyle = 'white';
    context.fillRect(0, 0, sideModules, sideModules);
    context.translate(QUIET_ZONE_MODULES, QUIET_ZONE_MODULES);
    context.fillStyle = 'black';
    modules.data.forEach((isDark, index) => {
      if (isDark) context.fillRect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    });
    context.resetTransform();
  }
}
