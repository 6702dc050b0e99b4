import { RowGroup } from '../../../components';
import { getErrorCode, selectLatestJobOfDocument } from '../../../features/printQueueSlice';
import { useAppSelector } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { useWording } from '../hooks/useWording';
import { PrintJobRow } from './PrintJobRow';

/** The state of a document's latest receipt, with Retry. Empty until the document is printed. */
export function PrintJobCard({ documentId }: { documentId: string }) {
  const { t } = useWording();
  const { printFormat } = useShopSettings();
  const navigation = useRootNavigation();
  const job = useAppSelector(state => selectLatestJobOfDocument(state, documentId));
  const printer = useAppSelector(state => state.printers.printersByRole.receipt);
  if (!job) return null;

  const progress = job.state.status === 'printed' ? 'printed' : 'printing';
  return (
    <RowGroup>
      <PrintJobRow
        job={job}
        title={t(`receiptStates.${getErrorCode(job) === null ? progress : 'failed'}`)}
        subtitle={`${printer?.name ?? t('settings.noPrinter')} · ${t(`formats.${printFormat}`)}`}
        onPress={() => navigation.navigate('PrintQueue')}
      />
    </RowGroup>
  );
}
