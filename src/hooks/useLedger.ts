import { createRequiredContext } from '../context/createRequiredContext';
import type { Ledger } from '../services/ledger';

export const [LedgerContext, useLedger] = createRequiredContext<Ledger>('LedgerContext');
