import { useTranslation } from 'react-i18next';
import type { Option } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { TYPES_BY_GROUP, type TypeGroup } from './documentSelection';

export function useTypeGroupOptions(): Option<TypeGroup>[] {
  const { t } = useTranslation('documents');
  const canSeeFunds = usePermission('funds');
  return (Object.keys(TYPES_BY_GROUP) as TypeGroup[])
    .filter(group => group !== 'funds' || canSeeFunds)
    .map(group => ({ value: group, label: t(`groups.${group}`) }));
}
