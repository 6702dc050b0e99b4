import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { recordReminder } from '../../services/planning/debtReminders';
import { useLoadSharedStatement } from '../contacts/statement/useLoadSharedStatement';
import { useShare } from '../printing';

/** A longer statement would be a pile of images in the chat, so it goes as one PDF. */
const MAX_IMAGE_ROW_COUNT = 60;

interface ReminderSender {
  sendReminder: (partyId: string) => void;
  /** The customer whose statement is being prepared or shared. */
  pendingPartyId: string | null;
}

export function useSendReminder(): ReminderSender {
  const loading = useLoadSharedStatement();
  const recording = useLedgerMutation(recordReminder);
  const { share, pendingFileType } = useShare();

  function sendReminder(partyId: string) {
    loading.mutate(
      { partyId },
      {
        onSuccess: statement => {
          const rowCount = statement.source.content.table?.rows.length ?? 0;
          share(
            { ...statement, fileType: rowCount > MAX_IMAGE_ROW_COUNT ? 'pdf' : 'image' },
            { onSuccess: result => result === 'shared' && recording.mutate(partyId) },
          );
        },
      },
    );
  }

  const isPending = loading.isPending || pendingFileType !== null;
  return { sendReminder, pendingPartyId: isPending ? (loading.variables?.partyId ?? null) : null };
}
