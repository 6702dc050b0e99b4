import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, type SheetAction } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { usePrint } from '../../printing';

interface DocumentFooterProps {
  summary: DocumentSummary;
  isJustSaved: boolean;
  mainAction: SheetAction | undefined;
  onShare: () => void;
}

export function DocumentFooter({ summary, isJustSaved, mainAction, onShare }: DocumentFooterProps) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useRootNavigation();
  const { print } = usePrint();
  const printAction = {
    label: t('common:print'),
    onPress: () => print({ documentId: summary.id }),
  };

  function getSavedAction(): Pick<SheetAction, 'label' | 'onPress'> {
    const isPlainSale =
      summary.type === 'sale' && summary.source === 'app' && summary.replacedDocumentId === null;
    if (!isPlainSale) return { label: t('common:done'), onPress: navigation.goBack };
    return {
      label: t('saved.newSale'),
      onPress: () => navigation.replace('DocumentEditor', { type: 'sale' }),
    };
  }

  const action = isJustSaved ? getSavedAction() : (mainAction ?? printAction);
  return (
    <Row gap="sm">
      {action !== printAction && (
        <IconButton {...printAction} icon="print-outline" variant="tinted" size="button" />
      )}
      <IconButton
        icon="share-social-outline"
        label={t('common:share')}
        variant="tinted"
        size="button"
        onPress={onShare}
      />
      <Button label={action.label} isFlexible onPress={action.onPress} />
    </Row>
  );
}
