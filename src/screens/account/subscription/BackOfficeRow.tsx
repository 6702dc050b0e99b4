import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useShowError } from '../../../hooks/useShowError';

export function BackOfficeRow() {
  const { t } = useTranslation('account');
  const { apiUrl, share } = usePlatform();
  const showError = useShowError();
  const url = `${apiUrl}/admin`;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="laptop-outline" tone="warning" />}
        title={t('subscription.backOffice')}
        subtitle={url}
        hasChevron
        onPress={() => void share.shareText(url).catch(showError)}
      />
    </RowGroup>
  );
}
