import type { Page } from '@playwright/test';
import type { PresentedCode } from '../../../dev/browser/drawScene';
import type { CameraStatus } from '../../../dev/browser/virtualCamera';

/** Operates the virtual camera of the dev entry. Codes reach the app through the real decoder. */
export function createCameraDriver(page: Page) {
  async function show(...codes: (string | PresentedCode)[]): Promise<void> {
    await page.evaluate(
      (presentedCodes) => window.devControls!.camera.state.setState({ codes: presentedCodes }),
      codes.map((code) => (typeof code === 'string' ? { text: code } : code)),
    );
  }

  /** Waits until the decoder has processed `count` more frames, the last of them with `texts`. */
  async function waitForFrames(count: number, texts: string[] = []): Promise<void> {
    const startCount = await page.evaluate(() => window.devControls!.decoder.frameCount);
    await page.waitForFunction(
      ({ targetCount, expectedTexts }) => {
        const { frameCount, lastTexts } = window.devControls!.decoder;
        return frameCount >= targetCount && expectedTexts.every((text) => lastTexts.includes(text));
      },
      { targetCount: startCount + count, expectedTexts: texts },
    );
  }

  return {
    /** Replaces what is in view. The codes stay until the next `show`, `hide` or page load. */
    show,
    hide: () => show(),
    waitForFrames,
    /** Shows a code until the open reader has decoded it, then removes it. */
    async scan(text: string): Promise<void> {
      await Promise.all([waitForFrames(1, [text]), show(text)]);
      await show();
    },
    setStatus: (status: CameraStatus) =>
      page.evaluate(
        (value) => window.devControls!.camera.state.setState({ status: value }),
        status,
      ),
    countRequests: () =>
      page.evaluate(() => window.devControls!.camera.state.getState().requestCount),
    countLiveStreams: () => page.evaluate(() => window.devControls!.camera.countLiveStreams()),
  };
}
