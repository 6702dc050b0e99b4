import { Button, IconTile, ListRow } from '../../../components';
import { getErrorCode, getPrinterRole, type PrintJob } from '../../../features/printQueueSlice';
import type { Tone } from '../../../theme';
import { useIsNarrow } from '../../editor/useIsNarrow';
import { usePrintJobActions } from '../hooks/usePrintJobActions';
import { useWording } from '../hooks/useWording';

interface PrintJobRowProps {
  job: PrintJob;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function getTone(job: PrintJob): Tone {
  if (getErrorCode(job) !== null) return 'danger';
  return job.state.status === 'printed' ? 'success' : 'info';
}

export function PrintJobRow({ job, ...rowProps }: PrintJobRowProps) {
  const { t } = useWording();
  const isNarrow = useIsNarrow();
  const { retryJobs } = usePrintJobActions();
  const icon = getPrinterRole(job) === 'label' ? 'pricetag-outline' : 'print-outline';
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <IconTile icon={icon} tone={getTone(job)} />}
      trailing={
        getErrorCode(job) !== null && (
          <Button
            label={t('common:retry')}
            variant="secondary"
            size="small"
            onPress={() => retryJobs([job])}
          />
        )
      }
    />
  );
}
