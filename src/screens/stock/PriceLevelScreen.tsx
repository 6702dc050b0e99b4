import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedState, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { listPriceLevels } from '../../services/products/priceLevels';
import { LevelMenu } from './priceLevels/LevelMenu';
import { LevelPriceList } from './priceLevels/LevelPriceList';

export function PriceLevelScreen({ route, navigation }: RootScreenProps<'PriceLevel'>) {
  const { priceLevelId } = route.params;
  const { t } = useTranslation(['stock', 'goods', 'common']);
  const canEditPrices = usePermission('settings');
  const level = useLedgerQuery(['priceLevels'], listPriceLevels).data?.find(
    ({ id }) => id === priceLevelId,
  );
  const [searchText, setSearchText] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = level?.name ?? t('levels.title');

  if (!canEditPrices)
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  return (
    <Screen
      layout="fill"
      title={title}
      subtitle={t('levels.instruction')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: t('goods:list.searchPlaceholder'),
      }}
    >
      <LevelPriceList priceLevelId={priceLevelId} query={searchText} />
      {level && (
        <LevelMenu level={level} isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
