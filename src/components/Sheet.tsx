import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { ContentInsetContext } from './ContentInsetContext';
import { IconButton } from './IconButton';
import { useCanPresentModal } from './modalDismissal';
import { Column, Row } from './Stack';
import { ToastHost } from './ToastHost';
import { useBottomInset } from './useBottomInset';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

export interface SheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** `scroll` fits, pads and scrolls its children. `fill` is full height, for a CardList. */
  layout?: 'scroll' | 'fill';
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, layout = 'scroll', footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      style={[
        styles.panel,
        layout === 'fill' && styles.fill,
        { paddingBottom: bottomInset, transform: [{ translateY }] },
      ]}
    >
      <Row style={styles.header}>
        <Column gap="none" isFlexible>
          <AppText variant="title" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </Column>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Row>
      {layout === 'scroll' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <ContentInsetContext value={0}>
          <View style={styles.fill}>{children}</View>
        </ContentInsetContext>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

function SheetModal(props: SheetProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!useCanPresentModal()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={props.onClose}
        style={[styles.overlay, { paddingTop: top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => props.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
        <ToastHost position="top" />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A sheet that opens over another must be its child: iOS presents one modal per parent. */
export function Sheet({ isVisible = true, ...props }: SheetProps) {
  return isVisible ? <SheetModal {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    borderWidth: isDark ? 1 : 0,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: 20,
    paddingBottom: spacing.sm,
  },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
