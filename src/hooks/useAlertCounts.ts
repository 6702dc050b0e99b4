import { countAlerts, type AlertCounts } from '../services/stock/stockAlerts';
import { useLedgerQuery } from './useLedgerQuery';

export function useAlertCounts(): AlertCounts & { alertCount: number } {
  const { lowCount = 0, highCount = 0 } = useLedgerQuery(['alertCounts'], countAlerts).data ?? {};
  return { lowCount, highCount, alertCount: lowCount + highCount };
}
