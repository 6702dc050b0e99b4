import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ListRow, Notice, RowGroup, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { type BackupSummary, CONTENT_KINDS } from '../../../services/backup/inspectBackup';

const TILES_BY_KIND = {
  documents: { icon: 'receipt-outline', tone: 'primary' },
  products: { icon: 'cube-outline', tone: 'success' },
  parties: { icon: 'people-outline', tone: 'info' },
  members: { icon: 'card-outline', tone: 'warning' },
  images: { icon: 'image-outline', tone: 'neutral' },
} as const;

export function BackupContents({ summary }: { summary: BackupSummary }) {
  const { t } = useTranslation('backup');
  const { formatCount, formatDateTime } = useFormatters();
  const { manifest, counts, isLedgerEmpty } = summary;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={manifest.shopName} />}
          title={manifest.shopName}
          subtitle={t('restore.madeAt', { time: formatDateTime(manifest.createdAt) })}
        />
      </RowGroup>
      <SectionTitle title={t('restore.contents')} />
      <RowGroup>
        {CONTENT_KINDS.map(kind => {
          const { totalCount, missingCount } = counts[kind];
          const comparison =
            missingCount === 0
              ? t('restore.noneMissing')
              : t('restore.missingCount', { formattedCount: formatCount(missingCount) });
          return (
            <ListRow
              key={kind}
              leading={<IconTile {...TILES_BY_KIND[kind]} size={36} />}
              title={t(`contentKinds.${kind}`)}
              subtitle={isLedgerEmpty || totalCount === 0 ? undefined : comparison}
              value={formatCount(totalCount)}
            />
          );
        })}
      </RowGroup>
      <Notice message={t(isLedgerEmpty ? 'restore.intoEmptyShop' : 'restore.intoUsedShop')} />
    </>
  );
}
