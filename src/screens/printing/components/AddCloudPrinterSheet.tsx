import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode } from '../../../api/ApiError';
import type { Schemas } from '../../../api/operationTypes';
import {
  AppText,
  Button,
  Card,
  FieldFrame,
  FormTextField,
  SegmentedControl,
  Sheet,
  useFieldSchemas,
} from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useApi } from '../../../hooks/useApi';
import { useShowError } from '../../../hooks/useShowError';
import { RECEIPT_PAPERS, type ReceiptFormat } from '../../../printing/papers';
import { useWording } from '../hooks/useWording';

const MAX_DEVICE_CODE_LENGTH = 40;
const DEVICE_CODE_ERRORS = ['invalidDeviceCode', 'deviceCodeInUse', 'printerLimitReached'];
const PAPERS: ReceiptFormat[] = ['receipt58', 'receipt80'];

const deviceCodeSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(MAX_DEVICE_CODE_LENGTH, 'printing.invalidDeviceCode');

interface AddCloudPrinterSheetProps {
  onAdded: (printer: Schemas['CloudPrinterSummary']) => void;
  onClose: () => void;
}

function ServerUrlCard({ serverUrl }: { serverUrl: string }) {
  const { t } = useWording();
  const { share } = usePlatform();
  const showError = useShowError();
  return (
    <Card gap="sm">
      <AppText variant="bodyStrong">{t('cloud.serverUrlTitle')}</AppText>
      <AppText selectable color="primary">
        {serverUrl}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('cloud.serverUrlHint')}
      </AppText>
      <Button
        variant="secondary"
        icon="share-social-outline"
        label={t('cloud.shareUrl')}
        onPress={() => void share.shareText(serverUrl).catch(showError)}
      />
    </Card>
  );
}

export function AddCloudPrinterSheet({ onAdded, onClose }: AddCloudPrinterSheetProps) {
  const { t } = useWording();
  const api = useApi();
  const showError = useShowError();
  const [paper, setPaper] = useState<ReceiptFormat>('receipt80');
  const schema = z.object({ name: useFieldSchemas().name, deviceCode: deviceCodeSchema });
  const { control, handleSubmit, setError, setValue, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', deviceCode: '' },
  });

  const issueCode = useMutation({
    mutationFn: () => api.post('/print/device-codes'),
    onSuccess: ({ deviceCode }) => setValue('deviceCode', deviceCode, { shouldValidate: true }),
    onError: showError,
  });
  const addPrinter = useMutation({
    mutationFn: (fields: z.output<typeof schema>) =>
      api.post('/print/printers', {
        body: { ...fields, dotCount: RECEIPT_PAPERS[paper].dotCount },
      }),
    onSuccess: onAdded,
    onError(error) {
      const code = DEVICE_CODE_ERRORS.find(candidate => hasErrorCode(error, candidate));
      if (code) setError('deviceCode', { message: `printing.${code}` });
      else showError(error);
    },
  });
  const submitForm = handleSubmit(fields => addPrinter.mutate(fields));
  const deviceCode = watch('deviceCode');

  return (
    <Sheet
      title={t('cloud.add')}
      onClose={onClose}
      footer={
        <Button
          label={t('cloud.addPrinter')}
          isLoading={addPrinter.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField control={control} name="name" label={t('common:fields.name')} />
      <FieldFrame label={t('cloud.paperWidth')}>
        <SegmentedControl
          options={PAPERS.map(value => ({ value, label: t(`formats.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name="deviceCode"
        label={t('cloud.deviceCode')}
        hint={t('cloud.deviceCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {issueCode.data?.deviceCode === deviceCode ? (
        <ServerUrlCard serverUrl={issueCode.data.serverUrl} />
      ) : (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('cloud.issueCode')}
          isLoading={issueCode.isPending}
          onPress={() => issueCode.mutate()}
        />
      )}
    </Sheet>
  );
}
