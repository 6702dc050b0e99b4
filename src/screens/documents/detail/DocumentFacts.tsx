import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { useCallParty } from '../../contacts/useCallParty';

/** Who made the document, where and when, and its note. */
export function DocumentFacts({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatDateTime } = useFormatters();
  const callPhone = useCallParty();
  const { summary, events, storeName, destinationName } = detail;
  const { type, contactPhone, category, memberName, note } = summary;
  const isStockTransfer = type === 'stockTransfer';

  const facts = [
    { label: t(type === 'writeOff' ? 'facts.reason' : 'facts.category'), value: category },
    { label: t('facts.member'), value: memberName },
    { label: t(isStockTransfer ? 'facts.fromStore' : 'facts.store'), value: storeName },
    { label: t('facts.toStore'), value: isStockTransfer ? destinationName : null },
    { label: t('facts.madeBy'), value: summary.createdBy === null ? null : summary.createdByName },
    { label: t('facts.recorded'), value: formatDateTime(summary.createdAt) },
    ...events.flatMap(event =>
      event.type === 'void'
        ? []
        : {
            label: t(`facts.${event.type}`),
            value: `${event.createdByName} · ${formatDateTime(event.createdAt)}`,
          },
    ),
  ];
  return (
    <Card>
      {contactPhone !== null && (
        <SummaryRow
          label={t('common:fields.phone')}
          value={contactPhone}
          onPress={() => callPhone(contactPhone)}
        />
      )}
      {facts.map(({ label, value }) =>
        value ? <SummaryRow key={label} label={label} value={value} /> : null,
      )}
      {note !== '' && (
        <Column gap="xs">
          <AppText color="textMuted">{t('common:fields.note')}</AppText>
          <AppText selectable>{note}</AppText>
        </Column>
      )}
    </Card>
  );
}
