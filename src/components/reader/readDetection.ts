import type { BarcodeScanningResult } from 'expo-camera';
import type { Detection } from '../../../domain/scanFilter';

/** Returns undefined for an empty read. */
export function readDetection({ raw, data, bounds }: BarcodeScanningResult): Detection | undefined {
  // Android parses some payloads, so `data` can differ from `raw` or be the text "null".
  const code = (raw ?? (data === 'null' ? '' : data)).trim();
  if (code === '') return undefined;
  // iOS omits `bounds`, and Android leaves them empty, when the decoder found no corners.
  return { code, bounds: bounds?.size.width ? { ...bounds.origin, ...bounds.size } : null };
}
