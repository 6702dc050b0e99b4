import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Notice, Screen } from '../../components';
import { COVER_DAY_COUNT } from '../../domain/reorder';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import {
  getReorderList,
  type ReorderGroup,
  type ReorderItem,
} from '../../services/planning/getReorderList';
import { DayCountControl } from './components/DayCountControl';
import { ReorderItemRow } from './components/ReorderItemRow';
import { ReorderQuantitySheet } from './components/ReorderQuantitySheet';
import { SupplierOrderHeader } from './components/SupplierOrderHeader';
import { buildSupplierOrder, getOrderQuantity, type QuantityEdits } from './reorderEdits';
import { useReorderActions } from './useReorderActions';

const HORIZON_DAY_COUNTS = [7, 14, 30];
const DEFAULT_HORIZON_DAY_COUNT = 14;

/** The row with no item heads its group. */
interface ReorderRow {
  group: ReorderGroup;
  item: ReorderItem | null;
}

function listRows(group: ReorderGroup): ReorderRow[] {
  return [null, ...group.items].map(item => ({ group, item }));
}

export function ReorderScreen({ navigation }: RootScreenProps<'Reorder'>) {
  const { t } = useTranslation('planning');
  const { shareOrders, openStockIn } = useReorderActions();
  const [horizonDayCount, setHorizonDayCount] = useState(DEFAULT_HORIZON_DAY_COUNT);
  const [edits, setEdits] = useState<QuantityEdits>({});
  const [editedItem, setEditedItem] = useState<ReorderItem | null>(null);
  const query = useLedgerQuery(
    ['reorderList', horizonDayCount],
    ledger => getReorderList(ledger, horizonDayCount),
    {
      shouldKeepPreviousData: true,
    },
  );
  const list = query.data;
  const rows = useMemo(() => list?.groups.flatMap(listRows), [list]);
  const orders = (list?.groups ?? [])
    .map(group => buildSupplierOrder(group, edits))
    .filter(order => order.lines.length > 0);

  function renderRow({ group, item }: ReorderRow) {
    if (item) {
      return (
        <ReorderItemRow
          item={item}
          orderQuantity={getOrderQuantity(item, edits)}
          onPress={() => setEditedItem(item)}
        />
      );
    }
    const order = buildSupplierOrder(group, edits);
    return (
      <SupplierOrderHeader
        order={order}
        onShare={() => shareOrders([order])}
        onStockIn={() => openStockIn(order)}
      />
    );
  }

  return (
    <Screen
      layout="fill"
      title={t('reorder.title')}
      onBack={navigation.goBack}
      footer={
        orders.length > 0 && (
          <Button
            variant="secondary"
            icon="share-social-outline"
            label={t('reorder.shareAll')}
            onPress={() => shareOrders(orders)}
          />
        )
      }
    >
      <CardList
        items={rows}
        query={query}
        getKey={({ group, item }) => item?.id ?? `supplier:${group.supplier?.id}`}
        getSection={({ group }) => ({ title: group.supplier?.name ?? t('reorder.noSupplier') })}
        renderItem={renderRow}
        header={
          <DayCountControl
            label={t('reorder.horizon')}
            dayCounts={HORIZON_DAY_COUNTS}
            value={horizonDayCount}
            onChange={setHorizonDayCount}
          />
        }
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('reorder.emptyTitle'),
          message: t('reorder.emptyMessage'),
        }}
        footer={
          list &&
          list.groups.length > 0 && (
            <Notice
              message={t('reorder.method', {
                salesDayCount: list.salesDayCount,
                coverDayCount: COVER_DAY_COUNT,
              })}
            />
          )
        }
      />
      {list && editedItem && (
        <ReorderQuantitySheet
          item={editedItem}
          orderQuantity={getOrderQuantity(editedItem, edits)}
          salesDayCount={list.salesDayCount}
          onSubmit={quantity => {
            setEdits({ ...edits, [editedItem.id]: quantity });
            setEditedItem(null);
          }}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
