import { useState } from 'react';
import { IconTile, ListRow, RowGroup } from '../../../components';
import type { PrinterRole } from '../../../features/printersSlice';
import { selectFaultyJobCount } from '../../../features/printQueueSlice';
import { useAppSelector } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useWording } from '../hooks/useWording';
import { PrinterSheet } from './PrinterSheet';

const ROLES = [
  { role: 'receipt', icon: 'print-outline' },
  { role: 'label', icon: 'pricetag-outline' },
] as const;

export function PrinterRows() {
  const { t } = useWording();
  const navigation = useRootNavigation();
  const printersByRole = useAppSelector(state => state.printers.printersByRole);
  const faultyJobCount = useAppSelector(selectFaultyJobCount);
  const [editedRole, setEditedRole] = useState<PrinterRole | null>(null);

  return (
    <>
      <RowGroup>
        {ROLES.map(({ role, icon }) => {
          const printer = printersByRole[role];
          return (
            <ListRow
              key={role}
              title={t(`printerRoles.${role}`)}
              subtitle={
                printer
                  ? `${printer.name} · ${t(`printerKinds.${printer.kind}`)}`
                  : t('settings.noPrinter')
              }
              leading={<IconTile icon={icon} tone={printer ? 'primary' : 'neutral'} />}
              hasChevron
              onPress={() => setEditedRole(role)}
            />
          );
        })}
        <ListRow
          title={t('queue.title')}
          leading={<IconTile icon="list-outline" tone="info" />}
          badge={
            faultyJobCount > 0
              ? { label: t('queue.faultyCount', { count: faultyJobCount }), tone: 'danger' }
              : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('PrintQueue')}
        />
      </RowGroup>
      {editedRole && <PrinterSheet role={editedRole} onClose={() => setEditedRole(null)} />}
    </>
  );
}
