import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isClockSkewExcessive } from '../../../domain/entries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppStore';
import {
  ChevronRightIcon,
  CircleAlertIcon,
  ClockIcon,
  WifiOffIcon,
  type IconComponent,
} from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { spacing, type Tone } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type BannerProps = {
  tone: Tone;
  icon: IconComponent;
  message: string;
  /** Spoken instead of `message`, when that changes with every scan. */
  announcement?: string;
  onPress?: () => void;
};

function Banner({ tone, icon, message, announcement = message, onPress }: BannerProps) {
  const colors = useColors();
  const fill = { backgroundColor: colors[`${tone}Fill`] };
  useAnnouncement(announcement);
  const content = (
    <Row style={[styles.banner, fill]}>
      <Icon source={icon} color="onFill" size={18} />
      <Text variant="smallStrong" color="onFill" maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
      {onPress && <Icon source={ChevronRightIcon} color="onFill" size={16} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} style={fill}>
      {content}
    </Touchable>
  );
}

type Props = { onNavigate?: () => void };

/** Tells of a lost connection, refused records and a wrong clock, on whatever screen is open. */
export function StatusBanners({ onNavigate }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { isSignedIn, isOffline, pendingCount, attentionCount, isClockWrong } = useAppState(
    useShallow((state) => ({
      isSignedIn: state.session.status === 'signedIn',
      isOffline: state.isOffline,
      pendingCount: state.pendingActions.length,
      attentionCount:
        (state.hasUnseenQuarantine ? state.quarantinedCount : 0) +
        state.settledActions.filter((action) => action.requiresAttention).length,
      isClockWrong: isClockSkewExcessive(state.clockSkewMs),
    })),
  );

  function openUploads() {
    onNavigate?.();
    navigation.navigate('Uploads');
  }
  const onPress = isSignedIn && route.name !== 'Uploads' ? openUploads : undefined;

  return (
    <>
      {isOffline && (
        <Banner
          tone="neutral"
          icon={WifiOffIcon}
          message={t('sync.offline', { count: pendingCount })}
          announcement={t('sync.offline', { count: 0 })}
          onPress={onPress}
        />
      )}
      {attentionCount > 0 && onPress && (
        <Banner
          tone="error"
          icon={CircleAlertIcon}
          message={t('sync.rejectedBanner', { count: attentionCount })}
          onPress={onPress}
        />
      )}
      {isClockWrong && <Banner tone="warning" icon={ClockIcon} message={t('sync.wrongClock')} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
});
