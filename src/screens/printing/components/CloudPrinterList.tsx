import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schemas } from '../../../api/operationTypes';
import {
  AppText,
  Button,
  ConfirmSheet,
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { cloudPrinterRemoved } from '../../../features/printersSlice';
import { useAppDispatch } from '../../../features/store';
import { useApi } from '../../../hooks/useApi';
import { usePermission } from '../../../hooks/usePermission';
import { useShowError } from '../../../hooks/useShowError';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useWording } from '../hooks/useWording';
import { AddCloudPrinterSheet } from './AddCloudPrinterSheet';
import type { PrinterListProps } from './BluetoothPrinterList';

type CloudPrinter = Schemas['CloudPrinterSummary'];

const REFRESH_INTERVAL_MS = 5_000;

export function CloudPrinterList({ selectedPrinter, onSelect }: PrinterListProps) {
  const { t, formatters } = useWording();
  const api = useApi();
  const dispatch = useAppDispatch();
  const canManage = usePermission('settings');
  const [isAdding, setIsAdding] = useState(false);
  const [printerToRemove, setPrinterToRemove] = useState<CloudPrinter | null>(null);
  const {
    data: printers,
    error,
    refetch,
  } = useQuery({
    queryKey: ['cloudPrinters'],
    queryFn: () => api.get('/print/printers'),
    refetchInterval: query => (query.state.error ? false : REFRESH_INTERVAL_MS),
  });
  const removal = useMutation({
    mutationFn: (id: string) =>
      api.delete('/print/printers/{printer_id}', { path: { printer_id: id } }),
    async onSuccess(_result, id) {
      dispatch(cloudPrinterRemoved(id));
      await refetch();
      setPrinterToRemove(null);
    },
    onError: useShowError(),
  });
  const selectPrinter = ({ id, name }: CloudPrinter) =>
    onSelect({ kind: 'cloud', address: id, name });

  function renderPrinter(printer: CloudPrinter) {
    const removeLabel = t('cloud.remove', { name: printer.name });
    return (
      <ListRow
        key={printer.id}
        title={printer.name}
        subtitle={t(`cloud.states.${printer.fault ?? 'ready'}`)}
        leading={
          <IconTile
            icon={printer.fault ? 'cloud-offline-outline' : 'cloud-done-outline'}
            tone={printer.fault ? 'warning' : 'success'}
          />
        }
        isSelected={printer.id === selectedPrinter?.address}
        trailing={
          canManage && (
            <IconButton
              icon="trash-outline"
              label={removeLabel}
              onPress={() => setPrinterToRemove(printer)}
            />
          )
        }
        onPress={() => selectPrinter(printer)}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('cloud.title')} />
      {error && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={getErrorMessage(error, formatters)}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
      {!printers && !error && <ListSkeleton rowCount={1} />}
      {printers?.length === 0 && (
        <AppText color="textMuted">{t(canManage ? 'cloud.none' : 'cloud.noneForStaff')}</AppText>
      )}
      {printers && printers.length > 0 && <RowGroup>{printers.map(renderPrinter)}</RowGroup>}
      {canManage && (
        <Button
          variant="secondary"
          icon="add"
          label={t('cloud.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <AddCloudPrinterSheet onAdded={selectPrinter} onClose={() => setIsAdding(false)} />
      )}
      {printerToRemove && (
        <ConfirmSheet
          title={t('cloud.removeTitle', { name: printerToRemove.name })}
          message={t('cloud.removeMessage')}
          confirmLabel={t('common:remove')}
          isDestructive
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(printerToRemove.id)}
          onClose={() => setPrinterToRemove(null)}
        />
      )}
    </>
  );
}
