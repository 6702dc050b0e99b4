import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, QueryState, Row, Screen } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { hasNameColumn } from '../../../domain/importing/importFields';
import { useLedger } from '../../../hooks/useLedger';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { previewImport, type ImportPreview } from '../../../services/dataTransfer/importRecords';
import type { ImportRows } from '../../../services/dataTransfer/readRows';
import { useFormatRecordCount } from '../useFormatRecordCount';
import type { PickedSource } from '../useImportSource';
import { ColumnsSheet } from './ColumnsSheet';
import { FileTotals } from './FileTotals';
import { ImportCounts } from './ImportCounts';
import { PreviewNotices, SeparatorQuestion } from './PreviewNotices';
import { ProblemList } from './ProblemList';
import { SampleRows } from './SampleRows';

interface ImportReviewProps {
  source: PickedSource;
  onSourceChange: (source: PickedSource) => void;
  /** Why the last attempt to import failed. */
  error: Error | null;
  onImport: (rows: ImportRows) => void;
  onBack: () => void;
}

function PreviewHeader({
  source,
  onSourceChange,
  error,
  preview,
}: ImportReviewProps & { preview: ImportPreview }) {
  const { t } = useTranslation('dataTransfer');
  const formatters = useFormatters();
  const isAmbiguous = preview.problems.some(({ code }) => code === 'ambiguousNumber');
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={t('import.failedTitle')}
          message={getErrorMessage(error, formatters)}
        />
      )}
      <ImportCounts summary={preview} />
      {(isAmbiguous || source.decimalSeparator) && (
        <SeparatorQuestion
          value={source.decimalSeparator}
          onChange={decimalSeparator => onSourceChange({ ...source, decimalSeparator })}
        />
      )}
      <PreviewNotices source={source} preview={preview} />
      <FileTotals preview={preview} />
      <SampleRows preview={preview} />
    </>
  );
}

export function ImportReview(props: ImportReviewProps) {
  const { source, onSourceChange, onImport, onBack } = props;
  const { t } = useTranslation('dataTransfer');
  const formatRecordCount = useFormatRecordCount();
  const ledger = useLedger();
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const canPreview = hasNameColumn(source.mapping);
  // Not a ledger query: every sync would read the whole file again.
  const query = useQuery({
    queryKey: ['importPreview', source.id, source.mapping, source.decimalSeparator],
    queryFn: () => previewImport(ledger, source),
    enabled: canPreview && !isColumnsSheetOpen,
    staleTime: Infinity,
  });
  const preview = query.data;
  const changedCount = preview ? preview.createdCount + preview.updatedCount : 0;
  const openColumnsSheet = () => setIsColumnsSheetOpen(true);

  const footer = preview && (
    <Row>
      <Button variant="secondary" label={t('columns.title')} onPress={openColumnsSheet} />
      <Button
        isFlexible
        label={
          changedCount > 0
            ? t('import.submit', { records: formatRecordCount(source.kind, changedCount) })
            : t('import.nothingToImport')
        }
        isDisabled={changedCount === 0}
        onPress={() => onImport(preview.rows)}
      />
    </Row>
  );

  return (
    <>
      <Screen
        title={t(`import.titles.${source.kind}`)}
        subtitle={source.fileName}
        onBack={onBack}
        layout={preview ? 'fill' : 'scroll'}
        footer={footer}
      >
        {canPreview ? (
          <QueryState query={query}>
            {data => (
              <ProblemList summary={data} header={<PreviewHeader {...props} preview={data} />} />
            )}
          </QueryState>
        ) : (
          <EmptyState
            icon="git-compare-outline"
            title={t('columns.nameNeededTitle')}
            message={t('columns.nameNeededMessage')}
            action={{ label: t('columns.choose'), onPress: openColumnsSheet }}
          />
        )}
      </Screen>
      {isColumnsSheetOpen && (
        <ColumnsSheet
          source={source}
          onChange={mapping => onSourceChange({ ...source, mapping })}
          onClose={() => setIsColumnsSheetOpen(false)}
        />
      )}
    </>
  );
}
