import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField, Sheet } from '../../../components';
import { textSchemas } from '../../../domain/fieldSchemas';
import { useApi } from '../../../hooks/useApi';
import { useSession } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { RequestErrorNotice } from '../../auth/components/RequestErrorNotice';

const schema = z.object({ displayName: textSchemas.name });

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const api = useApi();
  const { displayName } = useSession().user;
  const { storeAccount } = useSessionActions();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName },
    resolver: zodResolver(schema),
  });
  const saveName = useMutation({
    mutationFn: (body: z.output<typeof schema>) => api.patch('/account', { body }),
    onSuccess: storeAccount,
  });
  const submit = handleSubmit(values => saveName.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet
      title={t('setup.ownerName')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          isLoading={saveName.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('common:fields.name')}
        hint={t('setup.ownerNameHint')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <RequestErrorNotice error={saveName.error} />
    </Sheet>
  );
}
