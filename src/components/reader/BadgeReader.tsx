import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { scannedCodeSchema } from '../../../domain/actions/schemas';
import { resolveTypedBadgeCode } from '../../../domain/badgeCode';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { ScanFeedbackState } from '../../hooks/useScanFeedback';
import { FlashlightIcon, FlashlightOffIcon, KeyboardIcon, XIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius, size, spacing } from '../../theme/tokens';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CameraPreview } from './CameraPreview';
import { CameraUnavailable } from './CameraUnavailable';
import { ManualEntry } from './ManualEntry';
import { ScanFrame } from './ScanFrame';
import { ScanResultBanner } from './ScanResultBanner';

const RESULTS_HEIGHT_FRACTION = 0.22;

type Props = {
  title: string;
  subtitle: ReactNode;
  instruction: string;
  feedback: ScanFeedbackState;
  /** Staff badge codes that typed text may stand for. */
  getKnownCodes: () => readonly string[];
  /** Called for one code at a time, in the order of reading. */
  onScan: (code: string) => Promise<void>;
  paused?: boolean;
  /** Shown under the title. */
  header?: ReactNode;
  /** Earlier scans. */
  history?: ReactNode;
  /** Reserves the history's height, so that the frame does not move from one scan to the next. */
  continuous?: boolean;
  /** Replaces manual entry once the job is done. */
  footer?: ReactNode;
};

/** The reader of all three scan jobs: camera, manual entry, and the result of each scan. */
export function BadgeReader({
  title,
  subtitle,
  instruction,
  feedback,
  getKnownCodes,
  onScan,
  paused = false,
  header,
  history,
  continuous,
  footer,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const camera = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [bannerHeight, setBannerHeight] = useState(0);
  const previousScan = useRef(Promise.resolve());
  const results = useRef<ScrollView>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleCode(text: string) {
    results.current?.scrollTo({ y: 0, animated: false });
    const code = scannedCodeSchema.safeParse(text);
    if (!code.success) return feedback.showRefusal('invalid_code_length');
    const scan = () => onScan(code.data);
    previousScan.current = previousScan.current.then(scan, scan);
  }

  const failure = camera.status === 'denied' || camera.status === 'failed' ? camera.status : null;
  const hasManualEntry = isTyping || failure !== null;
  // However short the window, the latest result and the row that takes it back are whole.
  const resultsHeight = Math.max(
    bannerHeight + size.touchTarget,
    window.height * RESULTS_HEIGHT_FRACTION,
  );

  return (
    <ScreenFrame dark>
      <Column gap="sm" style={styles.header}>
        <Row>
          <IconButton onDark icon={XIcon} label={t('reader.close')} onPress={navigation.goBack} />
          <Column fill>
            <Text variant="bodyStrong" color="onFill" headingLevel={1} centered {...HEADER_TEXT}>
              {title}
            </Text>
            <Text variant="caption" color="onFillSecondary" centered {...HEADER_TEXT}>
              {subtitle}
            </Text>
          </Column>
          <View style={styles.torch}>
            {camera.status === 'active' && (
              <IconButton
                onDark
                icon={isTorchOn ? FlashlightOffIcon : FlashlightIcon}
                label={t(isTorchOn ? 'reader.torchOff' : 'reader.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </Row>
        {header}
      </Column>

      <Column fill>
        {failure && <CameraUnavailable cause={failure} onRetry={camera.retryAccess} />}
        {camera.status === 'active' && (
          <CameraPreview
            torch={isTorchOn}
            paused={paused}
            frameContent={<ScanFrame feedbackStore={feedback.store} />}
            onScan={handleCode}
            onError={camera.reportFailure}
          />
        )}
      </Column>

      <Column gap="sm" style={styles.sheet}>
        <ScrollView
          ref={results}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.results,
            continuous && !hasManualEntry
              ? { height: resultsHeight }
              : { maxHeight: resultsHeight },
          ]}
        >
          <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
            <ScanResultBanner
              feedbackStore={feedback.store}
              instruction={hasManualEntry ? null : instruction}
            />
          </View>
          {history}
        </ScrollView>
        {footer ??
          (hasManualEntry ? (
            <ManualEntry
              autoFocus={isTyping}
              onSubmit={(text) => handleCode(resolveTypedBadgeCode(text, getKnownCodes()))}
            />
          ) : (
            <Button
              variant="secondary"
              icon={KeyboardIcon}
              label={t('reader.typeCode')}
              onPress={() => setIsTyping(true)}
            />
          ))}
      </Column>
    </ScreenFrame>
  );
}

/** Bounds the header's height, so that the preview keeps its room at large font scales. */
const HEADER_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.gap },
  torch: { width: size.touchTarget },
  sheet: {
    flexShrink: 1,
    padding: spacing.md,
    paddingBottom: spacing.gap,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
  },
  results: { flexGrow: 0 },
}));
