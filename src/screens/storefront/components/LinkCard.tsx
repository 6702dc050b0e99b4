import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Button, Card, Column } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useShowError } from '../../../hooks/useShowError';
import { radii, spacing } from '../../../theme';

const QR_CODE_SIZE = 156;

export function LinkCard({ url }: { url: string }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const showError = useShowError();
  return (
    <Card>
      <View accessible role="img" aria-label={t('link.qrCode')} style={styles.qrCode}>
        <QRCode value={url} size={QR_CODE_SIZE} />
      </View>
      <Column gap="xs">
        <AppText variant="heading" align="center">
          {t('link.scan')}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center" selectable>
          {url}
        </AppText>
      </Column>
      <Button
        label={t('link.open')}
        icon="open-outline"
        variant="text"
        size="small"
        onPress={() => void Linking.openURL(url).catch(showError)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A scanner needs a light margin around the code, in the dark theme too.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.paper,
  },
}));
