import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Screen } from '../../components';
import { formatSignInAddress } from '../../domain/signInAddress';
import type { RootScreenProps } from '../../navigation/types';
import { CountryButton, useDeviceCountry } from '../auth/components/CountryButton';
import { AccessFields } from './staff/AccessFields';
import { RemovePersonButton } from './staff/RemovePersonButton';
import { useStaffForm } from './staff/useStaffForm';

export function StaffFormScreen({ route, navigation }: RootScreenProps<'StaffForm'>) {
  const { t } = useTranslation(['account', 'common']);
  const { member, invitation } = route.params ?? {};
  const person = member ?? invitation;
  const [country, setCountry] = useState(useDeviceCountry());
  const { control, isSaving, submit, leaveForm } = useStaffForm({ member, invitation }, country);
  const invitationLabel = t(invitation ? 'form.sendAgain' : 'form.send');

  return (
    <Screen
      title={person?.displayName ?? t('staff.invite')}
      subtitle={person?.phone ? formatSignInAddress(person.phone) : undefined}
      onClose={navigation.goBack}
      footer={
        <Button
          label={member ? t('common:save') : invitationLabel}
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      {!person && (
        <>
          <FormTextField
            control={control}
            name="displayName"
            label={t('common:fields.name')}
            autoFocus
            autoCapitalize="words"
            returnKeyType="done"
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('form.phone')}
            hint={t('form.phoneHint')}
            inputMode="tel"
            returnKeyType="done"
            leading={<CountryButton country={country} onChange={setCountry} />}
          />
        </>
      )}
      <AccessFields control={control} />
      {person && <RemovePersonButton person={person} onRemoved={leaveForm} />}
    </Screen>
  );
}
