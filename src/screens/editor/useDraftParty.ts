import { getPricingSide, listLineProductIds } from '../../domain/draft';
import { repriceLines, type PricingContext } from '../../domain/draftLines';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useShowError } from '../../hooks/useShowError';
import { getParty, type PartySummary } from '../../services/parties/partyQueries';
import { getProducts } from '../../services/products/getProducts';
import type { DraftControls } from './useDraft';

interface DraftParty {
  /** Null for a walk-in, and while the party loads. */
  party: PartySummary | null;
  pricing: PricingContext;
  selectParty: (party: PartySummary | null) => void;
}

export function useDraftParty({ draft, getDraft, updateDraft }: DraftControls): DraftParty {
  const ledger = useLedger();
  const settings = useShopSettings();
  const showError = useShowError();
  const { partyId } = draft;
  const { data: party = null } = useLedgerQuery(['draftParty', partyId], async current =>
    partyId === null ? null : getParty(current, partyId),
  );

  function getPricing(customer: PartySummary | null): PricingContext {
    const priceLevelId = customer?.priceLevelId ?? null;
    return { side: getPricingSide(draft.type), priceLevelId, settings };
  }

  /** The party and its prices change together, so that no save can fall between them. */
  async function changeParty(selected: PartySummary | null): Promise<void> {
    const products = await getProducts(ledger, listLineProductIds(getDraft().lines));
    const { lines, paidAmount } = getDraft();
    updateDraft({
      partyId: selected?.id ?? null,
      partyName: selected?.name ?? null,
      lines: repriceLines(lines, products, getPricing(selected)),
      paidAmount: selected ? paidAmount : null,
    });
  }

  return {
    party,
    pricing: getPricing(party),
    selectParty: selected => void changeParty(selected).catch(showError),
  };
}
