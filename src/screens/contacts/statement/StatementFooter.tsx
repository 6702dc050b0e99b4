import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { LastPayment, Statement } from '../../../services/parties/getStatement';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { APPEARANCE_BY_TYPE } from '../../documents/documentAppearance';
import { useCallParty } from '../useCallParty';

function LastPaymentSection({ payment }: { payment: LastPayment }) {
  const { t } = useTranslation('contacts');
  const { formatMoney, formatRelativeDate } = useFormatters();
  const navigation = useRootNavigation();
  const { documentId, businessDate, accountName } = payment;
  return (
    <>
      <SectionTitle title={t('statement.lastPayment')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="cash-outline" tone="success" />}
          title={payment.number}
          subtitle={[formatRelativeDate(businessDate), accountName].filter(Boolean).join(' · ')}
          value={formatMoney(payment.total)}
          valueColor="success"
          onPress={() => navigation.navigate('DocumentDetail', { documentId })}
        />
      </RowGroup>
    </>
  );
}

function PartySection({ party }: { party: PartySummary }) {
  const { id: partyId, kind, name, phone, address } = party;
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useRootNavigation();
  const callParty = useCallParty();
  const type = kind === 'customer' ? 'sale' : 'purchase';
  return (
    <>
      <SectionTitle title={t(`${kind}.name`)} />
      <RowGroup>
        {!party.isArchived && !party.isDeleted && (
          <ListRow
            leading={<IconTile {...APPEARANCE_BY_TYPE[type]} />}
            title={t(`${kind}.newDocument`)}
            subtitle={party.isOwnQuote ? t('ownQuote') : party.priceLevelName}
            hasChevron
            onPress={() => navigation.navigate('DocumentEditor', { type, partyId })}
          />
        )}
        <ListRow
          leading={<IconTile icon="documents-outline" tone="info" />}
          title={t('statement.allDocuments')}
          hasChevron
          onPress={() => navigation.navigate('DocumentList', { title: name, filter: { partyId } })}
        />
        {phone !== null && (
          <ListRow
            leading={<IconTile icon="call-outline" tone="neutral" />}
            title={t('common:fields.phone')}
            subtitle={phone}
            onPress={() => callParty(phone)}
          />
        )}
        {address !== null && (
          <ListRow
            leading={<IconTile icon="location-outline" tone="neutral" />}
            title={t('common:fields.address')}
            subtitle={address}
          />
        )}
      </RowGroup>
    </>
  );
}

export function StatementFooter({ statement }: { statement: Statement }) {
  return (
    <>
      {statement.lastPayment && <LastPaymentSection payment={statement.lastPayment} />}
      <PartySection party={statement.party} />
    </>
  );
}
