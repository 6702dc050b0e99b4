import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, CardList, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isRowSkipped, type ImportProblem } from '../../../domain/importing/importProblem';
import type { ImportSummary } from '../../../services/dataTransfer/importRecords';

function ProblemRow({ problem }: { problem: ImportProblem }) {
  const { t } = useTranslation('dataTransfer');
  const { rowNumber, code, name, column, value } = problem;
  const rowLabel = t('preview.row', { rowNumber });
  return (
    <ListRow
      title={name || t('preview.unnamed')}
      badge={{ label: rowLabel, tone: isRowSkipped(problem) ? 'danger' : 'warning' }}
    >
      <AppText variant="caption" color="textMuted">
        {t(`problems.${code}`, { column, value })}
      </AppText>
    </ListRow>
  );
}

function getProblemKey(_problem: ImportProblem, index: number): string {
  return String(index);
}

export function ProblemList({ summary, header }: { summary: ImportSummary; header: ReactNode }) {
  const { t } = useTranslation('dataTransfer');
  const { formatCount } = useFormatters();
  const { problems, skippedCount } = summary;
  const skippedTitle = t('preview.skippedSection');
  const changedTitle = t('preview.changedSection');
  const skippedDetail = formatCount(skippedCount);
  const changedDetail = formatCount(problems.length - skippedCount);
  const getSection = useCallback(
    (problem: ImportProblem) =>
      isRowSkipped(problem)
        ? { title: skippedTitle, detail: skippedDetail }
        : { title: changedTitle, detail: changedDetail },
    [skippedTitle, skippedDetail, changedTitle, changedDetail],
  );
  return (
    <CardList
      items={problems}
      getKey={getProblemKey}
      getSection={getSection}
      renderItem={problem => <ProblemRow problem={problem} />}
      header={header}
    />
  );
}
