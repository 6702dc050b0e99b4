import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ConfirmSheet, ListRow, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useSync } from '../../../hooks/useSync';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import {
  type ChangeSubject,
  discardRejectedChange,
  type RejectedChange,
  retryRejectedChanges,
} from '../../../sync/rejectedChanges';

function useSubjectText(subject: ChangeSubject): { title: string; category: string } {
  const { t } = useTranslation(['sync', 'common']);
  if (subject.kind === 'record') {
    const category = t(`rejected.tables.${subject.table}`);
    return { title: subject.name ?? category, category };
  }
  const typeName = subject.type
    ? t(`common:documentTypes.${subject.type}`)
    : t('rejected.document');
  return {
    title: subject.number ?? typeName,
    category: subject.kind === 'document' ? typeName : t(`rejected.events.${subject.kind}`),
  };
}

export function RejectedChangeRow({ change }: { change: RejectedChange }) {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const { requestSync } = useSync();
  const { sequence, subject, queuedAt, rejectionCode } = change;
  const { title, category } = useSubjectText(subject);
  const [isConfirming, setIsConfirming] = useState(false);
  const retryChange = useLedgerMutation(retryRejectedChanges, { onSuccess: requestSync });
  const discardChange = useLedgerMutation(discardRejectedChange, {
    onSuccess() {
      setIsConfirming(false);
      requestSync();
    },
  });
  const effectName =
    subject.kind === 'record' || subject.kind === 'document' ? subject.kind : 'event';

  return (
    <ListRow title={title} subtitle={`${category} · ${formatters.formatDateTime(queuedAt)}`}>
      <AppText variant="caption" color="danger">
        {getErrorMessage(`sync.${rejectionCode}`, formatters)}
      </AppText>
      <Row gap="sm">
        <Button
          size="small"
          variant="secondary"
          isFlexible
          label={t('common:retry')}
          accessibilityLabel={`${t('common:retry')} ${title}`}
          onPress={() => retryChange.mutate(sequence)}
        />
        <Button
          size="small"
          variant="dangerSecondary"
          isFlexible
          label={t('common:discard')}
          accessibilityLabel={`${t('common:discard')} ${title}`}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('rejected.discardTitle')}
        message={`${category} · ${title}`}
        effects={[t(`rejected.discardEffects.${effectName}`), t('rejected.discardEffects.final')]}
        confirmLabel={t('common:discard')}
        isDestructive
        isLoading={discardChange.isPending}
        onConfirm={() => discardChange.mutate(sequence)}
        onClose={() => setIsConfirming(false)}
      />
    </ListRow>
  );
}
