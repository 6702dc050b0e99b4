import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { lightTheme, spacing, typography } from '../../../theme';

export const POSTER_SIZE = { width: 360, pixelWidth: 1440 };
const QR_CODE_SIZE = 240;

interface StorefrontPosterProps {
  shopName: string;
  caption: string;
  url: string;
}

/** The shared image, made to be printed for the counter. It ignores the theme and text size. */
export function StorefrontPoster({ shopName, caption, url }: StorefrontPosterProps) {
  return (
    <View>
      <View style={styles.header}>
        <Text allowFontScaling={false} style={styles.shopName}>
          {shopName}
        </Text>
      </View>
      <View style={styles.body}>
        <Text allowFontScaling={false} style={styles.caption}>
          {caption}
        </Text>
        <QRCode value={url} size={QR_CODE_SIZE} />
        <Text allowFontScaling={false} style={styles.url}>
          {url}
        </Text>
      </View>
    </View>
  );
}

const { colors } = lightTheme;

const styles = StyleSheet.create({
  header: { padding: spacing.xl, backgroundColor: colors.headerBackground },
  shopName: { ...typography.figure, color: colors.onAccent, textAlign: 'center' },
  body: { alignItems: 'center', gap: spacing.xl, padding: spacing.xl },
  caption: { ...typography.title, color: colors.text, textAlign: 'center' },
  url: { ...typography.caption, color: colors.textMuted, textAlign: 'center' },
});
