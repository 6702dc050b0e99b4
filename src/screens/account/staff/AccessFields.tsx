import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FormSelectField,
  RowGroup,
  SectionTitle,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import { type Permission, PERMISSIONS } from '../../../domain/permissions';
import { useStoreOptions } from '../../stock/components/useStoreOptions';
import type { StaffControl } from './useStaffForm';

const ROLES = ['staff', 'owner'] as const;

export function AccessFields({ control }: { control: StaffControl }) {
  const { t } = useTranslation('account');
  const storeOptions = useStoreOptions();
  const role = useController({ control, name: 'role' }).field;
  const permissions = useController({ control, name: 'permissions' }).field;

  function setPermission(changedName: Permission, isGranted: boolean) {
    permissions.onChange(
      PERMISSIONS.filter(name =>
        name === changedName ? isGranted : permissions.value.includes(name),
      ),
    );
  }

  return (
    <>
      <SectionTitle title={t('form.role')} />
      <SegmentedControl
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
      <AppText variant="caption" color="textMuted">
        {t(`form.${role.value}Hint`)}
      </AppText>
      {role.value === 'staff' && (
        <>
          <FormSelectField
            control={control}
            name="storeId"
            label={t('form.store')}
            icon="storefront-outline"
            options={storeOptions}
          />
          <SectionTitle title={t('form.permissions')} />
          <RowGroup>
            {PERMISSIONS.map(name => (
              <SwitchRow
                key={name}
                title={t(`permissions.${name}.title`)}
                subtitle={t(`permissions.${name}.detail`)}
                value={permissions.value.includes(name)}
                onChange={isGranted => setPermission(name, isGranted)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
