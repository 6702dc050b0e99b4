import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListRow,
  ListSkeleton,
  LockedState,
  Notice,
  ProgressBar,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { getExportCounts, type ExportKind } from '../../services/dataTransfer/exportData';
import { useExport } from './useExport';
import { useFormatRecordCount } from './useFormatRecordCount';

const EXPORTS = [
  { kind: 'products', icon: 'cube-outline', tone: 'primary' },
  { kind: 'customers', icon: 'people-outline', tone: 'success' },
  { kind: 'suppliers', icon: 'business-outline', tone: 'warning' },
  { kind: 'documents', icon: 'receipt-outline', tone: 'info' },
] as const;

function ExportList({ counts }: { counts: Record<ExportKind, number> }) {
  const { t } = useTranslation('dataTransfer');
  const { formatCount } = useFormatters();
  const formatRecordCount = useFormatRecordCount();
  const { startExport, pendingKind, fraction } = useExport();

  function getSubtitle(kind: ExportKind): string {
    if (kind === pendingKind) return t('export.progress');
    return counts[kind] === 0 ? t('export.empty') : t(`export.contents.${kind}`);
  }

  return (
    <RowGroup>
      {EXPORTS.map(({ kind, icon, tone }) => (
        <ListRow
          key={kind}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`kinds.${kind}`)}
          subtitle={getSubtitle(kind)}
          value={formatCount(counts[kind])}
          hasChevron
          accessibilityLabel={t('export.action', {
            records: formatRecordCount(kind, counts[kind]),
          })}
          isDisabled={pendingKind !== null}
          onPress={kind === pendingKind ? undefined : () => startExport(kind)}
        >
          {kind === pendingKind && <ProgressBar fraction={fraction} label={t('export.progress')} />}
        </ListRow>
      ))}
    </RowGroup>
  );
}

export function ExportScreen({ navigation }: RootScreenProps<'Export'>) {
  const { t } = useTranslation('dataTransfer');
  const canExport = usePermission('reports');
  const query = useLedgerQuery(['exportCounts'], getExportCounts, { isEnabled: canExport });
  return (
    <Screen title={t('export.title')} onBack={navigation.goBack}>
      {canExport ? (
        <>
          <SectionTitle title={t('export.section')} />
          <QueryState query={query} skeleton={<ListSkeleton rowCount={EXPORTS.length} />}>
            {counts => <ExportList counts={counts} />}
          </QueryState>
          <Notice message={t('export.hint')} />
        </>
      ) : (
        <LockedState />
      )}
    </Screen>
  );
}
