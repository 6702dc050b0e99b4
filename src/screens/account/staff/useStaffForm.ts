import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { CountryCode } from 'libphonenumber-js';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '../../../api/ApiError';
import type { Schemas } from '../../../api/operationTypes';
import { useToast } from '../../../context/ToastContext';
import { textSchemas } from '../../../domain/fieldSchemas';
import { PERMISSIONS } from '../../../domain/permissions';
import { formatSignInAddress, normalizePhoneNumber } from '../../../domain/signInAddress';
import { useApi } from '../../../hooks/useApi';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useShowError } from '../../../hooks/useShowError';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { resolveLanguage } from '../../../i18n';
import { useInvalidateAccess } from '../useAccountQueries';

/** With neither field, the form invites a new person. */
export interface StaffFormTarget {
  member?: Schemas['StaffMember'];
  invitation?: Schemas['StaffInvitation'];
}

function createStaffSchema(country: CountryCode, isPhoneEditable: boolean) {
  const phone = z
    .string()
    .transform(text => normalizePhoneNumber(text, country) ?? '')
    .refine(number => number !== '' || !isPhoneEditable, 'account.invalidPhone');
  return z.object({
    displayName: textSchemas.name,
    phone,
    role: z.enum(['staff', 'owner']),
    storeId: z.string(),
    permissions: z.array(z.enum(PERMISSIONS)),
  });
}

type StaffValues = z.output<ReturnType<typeof createStaffSchema>>;

export type StaffControl = Control<StaffValues, unknown, StaffValues>;

interface StaffForm {
  control: StaffControl;
  isSaving: boolean;
  submit: () => void;
  /** Closes the form without asking about unsaved changes, and shows `message`. */
  leaveForm: (message: string) => void;
}

function getAccess({ role, storeId, permissions }: StaffValues): Schemas['StaffAccess'] {
  return role === 'owner'
    ? { role, storeId: null, permissions: [] }
    : { role, storeId, permissions };
}

export function useStaffForm(
  { member, invitation }: StaffFormTarget,
  country: CountryCode,
): StaffForm {
  const { t, i18n } = useTranslation('account');
  const api = useApi();
  const navigation = useRootNavigation();
  const showError = useShowError();
  const { showToast } = useToast();
  const invalidateAccess = useInvalidateAccess();
  const { actor } = useLedger();
  const person = member ?? invitation;

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createStaffSchema(country, person === undefined)),
    defaultValues: {
      displayName: person?.displayName ?? '',
      phone: formatSignInAddress(person?.phone ?? ''),
      role: person?.role ?? 'staff',
      storeId: person?.storeId ?? actor.storeId,
      permissions: person?.permissions ?? [],
    },
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  function leaveForm(message: string) {
    void invalidateAccess();
    showToast({ message, tone: 'success' });
    allowLeave();
    navigation.goBack();
  }

  async function saveStaff(values: StaffValues): Promise<void> {
    const access = getAccess(values);
    if (member) {
      await api.put('/staff/members/{user_id}', { path: { user_id: member.userId }, body: access });
    } else {
      const { displayName, phone } = values;
      const language = resolveLanguage('system', i18n.language);
      await api.post('/staff/invitations', { body: { ...access, displayName, phone, language } });
    }
  }

  const saving = useMutation({
    mutationFn: saveStaff,
    onSuccess: (_result, { displayName }) =>
      leaveForm(member ? t('form.saved') : t('form.sent', { name: displayName })),
    onError(error) {
      const phoneCode = ['invalidAddress', 'alreadyMember'].find(code => hasErrorCode(error, code));
      if (phoneCode && !person) setError('phone', { message: phoneCode }, { shouldFocus: true });
      else showError(error);
    },
  });
  const submit = handleSubmit(values => saving.mutate(values));

  return { control, isSaving: saving.isPending, submit: () => void submit(), leaveForm };
}
