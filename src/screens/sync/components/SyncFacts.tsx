import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, SectionTitle } from '../../../components';
import { formatDocumentNumber, getNumberPrefix } from '../../../domain/documentTypes';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';

const FACTS = [
  { name: 'shared', icon: 'phone-portrait-outline', tone: 'primary' },
  { name: 'offline', icon: 'cloud-offline-outline', tone: 'info' },
  { name: 'numbers', icon: 'receipt-outline', tone: 'success' },
] as const;

export function SyncFacts() {
  const { t } = useTranslation('sync');
  const { seriesCode } = useSession().device;
  const number = formatDocumentNumber(getNumberPrefix('sale', useToday(), seriesCode), 1);

  return (
    <>
      <SectionTitle title={t('facts.title')} />
      <RowGroup>
        {FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`facts.${name}.title`)}
            subtitle={t(`facts.${name}.message`, { number })}
          />
        ))}
      </RowGroup>
    </>
  );
}
