import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState } from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

export function WelcomeCard() {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const canImport = usePermission('settings');
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="storefront-outline"
        title={t('welcome.title')}
        message={t('welcome.message')}
        action={{
          label: t('welcome.startSale'),
          onPress: () => navigation.navigate('DocumentEditor', { type: 'sale' }),
        }}
      >
        <Button
          variant="secondary"
          label={t('welcome.addProduct')}
          onPress={() => navigation.navigate('ProductForm', {})}
        />
        {canImport && (
          <Button
            variant="text"
            label={t('welcome.import')}
            onPress={() => navigation.navigate('Import', { kind: 'products' })}
          />
        )}
      </EmptyState>
    </Card>
  );
}

// EmptyState has its own vertical padding.
const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
