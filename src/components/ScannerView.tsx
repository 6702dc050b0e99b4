import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { useCameraPermission } from './useCameraPermission';
import { useScanFilter } from './useScanFilter';

export interface ScanFeedback {
  message: string;
  tone: 'success' | 'danger';
}

interface ScannerViewProps {
  /** Called once each time that a code comes into view. */
  onScan: (barcode: string) => void;
  feedback?: ScanFeedback | null;
  /** Ignores readings but keeps tracking them, so a code still in view does not count on resuming. */
  isPaused?: boolean;
  /** Set to false, instead of unmounting, while another screen covers this one. */
  isCameraOn?: boolean;
  /** Wraps the notice that replaces the camera when it cannot be used. */
  renderNotice?: (notice: ReactNode) => ReactNode;
  /** Adds a button that puts the camera away. */
  onHide?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ScannerView({
  onScan,
  feedback,
  isPaused = false,
  isCameraOn = true,
  renderNotice = notice => notice,
  onHide,
  style,
}: ScannerViewProps) {
  const { t } = useTranslation();
  const { BarcodeCamera, permissions } = usePlatform();
  const styles = useStyles();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const scanFilter = useScanFilter(isCameraOn);

  if (permission === 'unavailable') {
    return renderNotice(<Notice icon="videocam-off-outline" message={t('scanner.unavailable')} />);
  }
  if (permission === 'denied' || permission === 'blocked') {
    const action = { label: t('openSettings'), onPress: () => void permissions.openSettings() };
    return renderNotice(
      <Notice
        tone="warning"
        icon="videocam-off-outline"
        message={t('scanner.denied')}
        action={action}
      />,
    );
  }

  function handleReading(barcode: string) {
    if (scanFilter.acceptReading(barcode, Date.now()) && !isPaused) onScan(barcode);
  }

  return (
    <View style={[styles.view, style]}>
      {permission === 'granted' && isCameraOn && (
        <BarcodeCamera
          onScan={handleReading}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View pointerEvents="none" style={styles.frame}>
        <View style={styles.scanLine} />
      </View>
      {onHide && (
        <View style={styles.hideButton}>
          <IconButton
            variant="header"
            icon="videocam-off-outline"
            label={t('scanner.hide')}
            onPress={onHide}
          />
        </View>
      )}
      <View style={styles.torch}>
        <IconButton
          variant="header"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {feedback && (
        <View style={[styles.feedback, styles[feedback.tone]]}>
          <Icon
            name={feedback.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
            size={16}
            color="onAccent"
          />
          <AppText
            variant="captionStrong"
            color="onAccent"
            aria-live="polite"
            numberOfLines={1}
            style={styles.feedbackText}
          >
            {feedback.message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: {
    height: 168,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.cameraBackground,
  },
  frame: {
    width: '58%',
    maxWidth: 320,
    flex: 1,
    marginTop: spacing.xl,
    marginBottom: 54,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.onAccent,
    borderRadius: radii.card,
  },
  scanLine: { height: 2, backgroundColor: colors.scanLine },
  hideButton: { position: 'absolute', top: spacing.md, left: spacing.md },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
  feedback: {
    position: 'absolute',
    bottom: spacing.md,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  feedbackText: { flexShrink: 1 },
  success: { backgroundColor: colors.successBackground },
  danger: { backgroundColor: colors.dangerBackground },
}));
