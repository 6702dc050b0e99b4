import type { ComponentType } from 'react';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { usePermission } from '../../../hooks/usePermission';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { hasTaxHistory } from '../../../services/reports/taxReport';
import type { ReportExportName } from '../reportExports';
import { AgeingTab } from './AgeingTab';
import { CashTab } from './CashTab';
import { ProfitTab } from './ProfitTab';
import { SalesTab } from './SalesTab';
import { StockTab } from './StockTab';
import type { ReportTabProps } from './tabProps';
import { TaxTab } from './TaxTab';

export interface ReportTab {
  name: 'sales' | 'profit' | 'stock' | 'ageing' | 'cash' | 'tax';
  Content: ComponentType<ReportTabProps>;
  /** The parts of the scope that apply. Debts and accounts belong to the whole shop. */
  filters: ('dates' | 'store')[];
  exportNames: ReportExportName[];
}

/** The tabs that this shop uses and this user may see. */
export function useReportTabs(): [ReportTab, ...ReportTab[]] {
  const canSeeFunds = usePermission('funds');
  const { isTaxEnabled } = useShopSettings();
  const taxHistory = useLedgerQuery(['taxHistory'], hasTaxHistory, { isEnabled: !isTaxEnabled });

  const filters: ReportTab['filters'] = ['dates', 'store'];
  const profitExportNames: ReportExportName[] = ['profitAndLoss', 'profitByProduct'];
  if (canSeeFunds) profitExportNames.push('expensesByCategory');

  const tabs: [ReportTab, ...ReportTab[]] = [
    {
      name: 'sales',
      Content: SalesTab,
      filters,
      exportNames: ['salesByDay', 'salesByProduct', 'salesByCustomer'],
    },
    { name: 'profit', Content: ProfitTab, filters, exportNames: profitExportNames },
    { name: 'stock', Content: StockTab, filters, exportNames: ['stockMovement', 'stockValue'] },
    { name: 'ageing', Content: AgeingTab, filters: [], exportNames: ['ageingByCustomer'] },
  ];
  if (canSeeFunds) {
    tabs.push({
      name: 'cash',
      Content: CashTab,
      filters: ['dates'],
      exportNames: ['cashByAccount'],
    });
  }
  if (isTaxEnabled || taxHistory.data) {
    tabs.push({ name: 'tax', Content: TaxTab, filters, exportNames: ['taxByRate'] });
  }
  return tabs;
}
