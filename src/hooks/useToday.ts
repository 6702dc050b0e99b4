import { useEffect, useState } from 'react';
import type { BusinessDate } from '../domain/units';
import { getToday } from '../services/ledger';
import { useLedger } from './useLedger';
import { useResumeEffect } from './useResumeEffect';

const CHECK_INTERVAL_MS = 60_000;

/** Today's date, which follows midnight on a screen that stays open. */
export function useToday(): BusinessDate {
  const ledger = useLedger();
  const [today, setToday] = useState(() => getToday(ledger));
  useResumeEffect(() => setToday(getToday(ledger)));
  useEffect(() => {
    const interval = setInterval(() => setToday(getToday(ledger)), CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [ledger]);
  return today;
}
