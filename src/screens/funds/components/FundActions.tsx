import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { FundEntryType } from '../useFundEntryForm';

/** `fundAccountId` is the account that the new document starts in. */
export function FundActions({ fundAccountId }: { fundAccountId?: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openForm = (type: FundEntryType) =>
    navigation.navigate('FundEntry', { type, fundAccountId });
  return (
    <Row gap="sm">
      <IconButton
        variant="tinted"
        size="button"
        icon="swap-horizontal-outline"
        label={t('documentTypes.transfer')}
        onPress={() => openForm('transfer')}
      />
      <Button
        isFlexible
        variant="secondary"
        label={t('documentTypes.income')}
        onPress={() => openForm('income')}
      />
      <Button isFlexible label={t('documentTypes.expense')} onPress={() => openForm('expense')} />
    </Row>
  );
}
