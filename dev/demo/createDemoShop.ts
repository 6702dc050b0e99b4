import { set, startOfDay, subDays } from 'date-fns';
import type { Timestamp } from '../../src/domain/units';
import type { Ledger } from '../../src/services/ledger';
import { createRandom } from '../random';
import { createRecords, type DemoOptions } from './createRecords';
import type { Activity, DemoShop } from './demoShop';
import * as money from './moneyActivities';
import * as sales from './salesActivities';
import * as stock from './stockActivities';

const HISTORY_DAY_COUNT = 92;
const RANDOM_SEED = 14;

/** An activity runs on each day for which `daysAgo % interval === offset`. */
type Schedule = [interval: number, offset: number, activity: Activity][];

const MORNING_SCHEDULE: Schedule = [
  [7, 1, money.postSupplierPayments],
  [3, 0, stock.postDeliveries],
  [30, 3, stock.postPurchaseReturn],
  [4, 1, money.postTopUp],
  [7, 2, stock.postMarketDay],
  [7, 4, sales.createOrderActivity('fulfilled')],
  [30, 10, sales.createOrderActivity('cancelled')],
];

const EVENING_SCHEDULE: Schedule = [
  [1, 0, money.postReceipt],
  [11, 2, sales.postSaleReturn],
  [23, 0, sales.postVoidedSale],
  [7, 3, money.createExpenseActivity('Wages', 32_000)],
  [7, 5, money.createExpenseActivity('Transport', 4250)],
  [30, 9, money.createExpenseActivity('Rent', 95_000)],
  [30, 4, money.createExpenseActivity('Utilities', 18_640)],
  [30, 6, money.postIncome],
  [14, 5, stock.postWriteOff],
  [30, 1, stock.postStocktake],
  [HISTORY_DAY_COUNT, 8, stock.postFreeTextSale],
  [7, 1, money.countAndBankCash],
];

const FINAL_ACTIVITIES = [
  sales.createOrderActivity('accepted'),
  sales.createOnlineOrderActivity('Hannah Cole'),
  sales.createOnlineOrderActivity('Diego Ramos'),
  stock.stageAlerts,
];

function listActivities({ daysAgo, random }: DemoShop): Activity[] {
  const selectDue = (schedule: Schedule) =>
    schedule.flatMap(([interval, offset, activity]) =>
      daysAgo % interval === offset ? activity : [],
    );
  const daySales = Array.from({ length: random.getInteger(9, 14) }, (_, index) =>
    index % 4 === 1 ? sales.postCreditSale : sales.postCheckoutSale,
  );
  return [
    ...selectDue(MORNING_SCHEDULE),
    ...daySales,
    ...selectDue(EVENING_SCHEDULE),
    ...(daysAgo === 0 ? FINAL_ACTIVITIES : []),
  ];
}

/** 8:00 to 18:00, cut short at `now`. Before 9:00, today's trade starts at midnight. */
function getTradingHours(day: Date, now: Timestamp): { start: Timestamp; end: Timestamp } {
  const getHour = (hours: number) => set(day, { hours }).getTime();
  return { start: getHour(now < getHour(9) ? 0 : 8), end: Math.min(getHour(18), now) };
}

/** Fills an initialized, empty ledger with three months of a grocer's trade that end now. */
export async function createDemoShop(emptyLedger: Ledger, options: DemoOptions): Promise<void> {
  const now = emptyLedger.getCurrentTime();
  const today = startOfDay(now);
  let simulatedTime = subDays(today, HISTORY_DAY_COUNT).getTime();
  const ledger: Ledger = {
    ...emptyLedger,
    getCurrentTime: () => simulatedTime,
  };
  const records = await createRecords(ledger, options);
  const shop: DemoShop = { ...records, ledger, random: createRandom(RANDOM_SEED), daysAgo: 0 };

  for (shop.daysAgo = HISTORY_DAY_COUNT; shop.daysAgo >= 0; shop.daysAgo--) {
    const activities = listActivities(shop);
    const { start, end } = getTradingHours(subDays(today, shop.daysAgo), now);
    for (const [index, activity] of activities.entries()) {
      const dayFraction = (index + shop.random.getFraction()) / activities.length;
      simulatedTime = Math.floor(start + (end - start) * dayFraction);
      await activity(shop);
    }
  }
}
