import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, SectionTitle } from '../../../components';
import type { HomeStatus } from '../../../services/home/getHomeStatus';
import { useAttentionItems } from '../useAttentionItems';

export function AttentionList({ status }: { status: HomeStatus }) {
  const { t } = useTranslation('home');
  const items = useAttentionItems(status);
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <RowGroup>
        {items.map(({ icon, tone, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            leading={<IconTile icon={icon} tone={tone} />}
            hasChevron
            {...rowProps}
          />
        ))}
      </RowGroup>
    </>
  );
}
