import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import { sizes, spacing } from '../../../theme';
import { AppLogo } from './AppLogo';

const CARD_OVERLAP = 36;
const BANNER_HEIGHT_FRACTION = 0.41;

/** The app's name on a banner, with a card over its lower edge. */
export function WelcomeLayout({ footnote, children }: { footnote: string; children: ReactNode }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    // The card's button is under its field, so showing the field alone would leave it covered.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView ref={scrollView} bounces={false} keyboardShouldPersistTaps="handled">
        <View style={[styles.banner, { minHeight: height * BANNER_HEIGHT_FRACTION - insets.top }]}>
          <AppLogo />
          <AppText variant="display" color="onAccent" role="heading" style={styles.appName}>
            {t('appName')}
          </AppText>
          <AppText color="onAccentMuted" align="center">
            {t('tagline')}
          </AppText>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Card gap="lg" style={styles.card}>
            {children}
          </Card>
          <AppText variant="caption" color="textMuted" align="center">
            {footnote}
          </AppText>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.headerBackground },
  banner: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: CARD_OVERLAP * 2,
    backgroundColor: colors.headerBackground,
  },
  appName: { marginTop: spacing.sm },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    gap: spacing.xl,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: { padding: 20 },
}));
