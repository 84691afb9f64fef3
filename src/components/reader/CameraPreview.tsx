import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createScanFilter, type Rectangle } from '../../../domain/scanFilter';
import { ZoomInIcon, ZoomOutIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { readDetection } from './readDetection';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const START_TIMEOUT_MS = 8000;
const FRAME_FRACTION = 0.72;
/** A fraction of the device's maximum zoom. */
const CLOSE_ZOOM = 0.2;

type Area = { width: number; height: number };

function centerSquare(area: Area, side: number): Rectangle {
  return { x: (area.width - side) / 2, y: (area.height - side) / 2, width: side, height: side };
}

function getPositionStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

type Props = {
  torch: boolean;
  paused: boolean;
  /** Drawn inside the area in which codes are accepted. */
  frameContent: ReactNode;
  onScan: (code: string) => void;
  onError: () => void;
};

/** The live preview. Only the text of each code that enters the frame leaves this component. */
export function CameraPreview({ torch, paused, frameContent, onScan, onError }: Props) {
  const { t } = useTranslation();
  const [area, setArea] = useState<Area>({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [acceptDetection] = useState(() => createScanFilter(performance));
  const frame = centerSquare(area, Math.min(area.width, area.height) * FRAME_FRACTION);
  // expo-camera's web decoder maps a code's position correctly only in a square view.
  const view = centerSquare(area, Math.max(area.width, area.height));
  // A code's position is relative to the view, which extends past the visible area.
  const scanArea = paused ? null : centerSquare(view, frame.width);

  // A camera that another app holds raises no error on a phone: it just never becomes ready.
  useEffect(() => {
    if (isReady) return;
    const timeout = setTimeout(onError, START_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady, onError]);

  // On the web, CameraView keeps its first callback, so that callback reads the latest values.
  const latest = useRef({ scanArea, onScan });
  useLayoutEffect(() => {
    latest.current = { scanArea, onScan };
  });
  const handleBarcode = useCallback(
    (result: BarcodeScanningResult) => {
      const detection = readDetection(result);
      const { current } = latest;
      if (detection && acceptDetection(detection, current.scanArea)) {
        current.onScan(detection.code);
      }
    },
    [acceptDetection],
  );

  return (
    <View style={styles.preview} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View aria-hidden style={getPositionStyle(view)}>
        <CameraView
          facing="back"
          enableTorch={torch}
          zoom={isZoomed ? CLOSE_ZOOM : 0}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={getPositionStyle(frame)}>{frameContent}</View>
      <View style={styles.zoom}>
        <IconButton
          onDark
          icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
          label={t(isZoomed ? 'reader.zoomOut' : 'reader.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden' },
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
