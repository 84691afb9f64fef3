import { BarcodeDetector, prepareZXingModule } from 'barcode-detector';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** What the decoder has done, so that a test can wait for it instead of for a fixed time. */
export type DecoderActivity = { frameCount: number; lastTexts: string[] };

/** Makes expo-camera decode with ZXing served from this bundle, instead of from a CDN. */
export function installQrDecoder(): DecoderActivity {
  // Loading it now keeps a reader working when it is first opened offline.
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).catch(
    console.warn,
  );

  const activity: DecoderActivity = { frameCount: 0, lastTexts: [] };
  globalThis.BarcodeDetector = class extends BarcodeDetector {
    override async detect(image: Parameters<BarcodeDetector['detect']>[0]) {
      const barcodes = await super.detect(image);
      activity.frameCount += 1;
      activity.lastTexts = barcodes.map(({ rawValue }) => rawValue);
      return barcodes;
    }
  };
  return activity;
}
