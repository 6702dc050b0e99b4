import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, IconTile, ListRow, LockedState, Notice, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { listPriceLevels } from '../../services/products/priceLevels';
import { LevelNameSheet } from './priceLevels/LevelNameSheet';

export function PriceLevelsScreen({ navigation }: RootScreenProps<'PriceLevels'>) {
  const { t } = useTranslation('stock');
  const canEditPrices = usePermission('settings');
  const query = useLedgerQuery(['priceLevels'], listPriceLevels);
  const [isAdding, setIsAdding] = useState(false);
  const openLevel = (priceLevelId: string) => navigation.navigate('PriceLevel', { priceLevelId });

  if (!canEditPrices)
    return (
      <Screen title={t('levels.title')} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  return (
    <Screen
      layout="fill"
      title={t('levels.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('levels.add')} icon="add" onPress={() => setIsAdding(true)} />}
    >
      <CardList
        items={query.data}
        query={query}
        getKey={level => level.id}
        getSection={level => ({
          title: level.partyId === null ? t('levels.shared') : t('levels.quotes'),
        })}
        renderItem={level => (
          <ListRow
            hasChevron
            leading={
              level.partyId === null ? (
                <IconTile icon="pricetags-outline" />
              ) : (
                <IconTile icon="person-outline" tone="info" />
              )
            }
            title={level.name}
            subtitle={t('levels.customerCount', { count: level.customerCount })}
            onPress={() => openLevel(level.id)}
          />
        )}
        footer={<Notice message={t('levels.explanation')} />}
      />
      {isAdding && <LevelNameSheet onSaved={openLevel} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
