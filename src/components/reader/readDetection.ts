import type { BarcodeScanningResult } from 'expo-camera';
import type { Detection } from '../../../domain/scanFilter';

/** Returns undefined for an empty read. */
export function readDetection({ raw, data, bounds }: BarcodeScanningResult): Detection | undefined {
  // Android parses some payloads, so `data` can differ from `raw`. It reports no text as "null".
  const code = (raw ?? data).trim();
  if (code === '' || code === 'null') return undefined;
  // iOS omits `bounds`, and Android leaves them empty, when the decoder found no corners.
  return { code, bounds: bounds?.size.width ? { ...bounds.origin, ...bounds.size } : null };
}
