import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { sizes, spacing } from '../theme';
import { ContentInsetContext } from './ContentInsetContext';
import { Fab, FAB_CLEARANCE, type FabProps } from './Fab';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /**
   * `scroll` pads, spaces and scrolls its children. `fill` gives a CardList the whole body.
   * `fullWidth` is `fill` without the width limit on tablets.
   */
  layout?: 'scroll' | 'fill' | 'fullWidth';
  /** The bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  fab?: FabProps;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
}

export function Screen({
  children,
  layout = 'scroll',
  footer,
  fab,
  isTab = false,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = isTab ? 0 : bottomInset;
  // Content scrolls under the home bar, except in a `fullWidth` layout, which places its own bars.
  const bodyInset = footer ? 0 : paddingBottom;
  const contentInset = layout === 'fullWidth' ? 0 : bodyInset;
  const widthLimit = layout !== 'fullWidth' && styles.centered;
  const sideInsets = { paddingLeft: left, paddingRight: right };

  // Android draws edge to edge and does not resize the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, sideInsets, { paddingBottom: bodyInset - contentInset }]}>
        <View style={[styles.body, widthLimit]}>
          <ContentInsetContext value={contentInset}>
            {layout === 'scroll' ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.scrollContent,
                  { paddingBottom: contentInset + (fab ? FAB_CLEARANCE : spacing.lg) },
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {fab && <Fab {...fab} />}
          </ContentInsetContext>
        </View>
      </View>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            sideInsets,
            { paddingBottom: Math.max(paddingBottom, spacing.md) },
          ]}
        >
          <View style={[styles.footerContent, widthLimit]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  centered: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
