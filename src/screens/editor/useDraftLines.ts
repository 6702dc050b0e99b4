import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import {
  addLine,
  createProductLine,
  findRepeatedLine,
  insertLine,
  removeLine,
  replaceLine,
  setLinePrice,
  type DraftLine,
  type PricingContext,
} from '../../domain/draftLines';
import { DomainError } from '../../domain/errors';
import { useLedger } from '../../hooks/useLedger';
import { useShowError } from '../../hooks/useShowError';
import { getProductsNamed } from '../../services/documentQueries/lineQueries';
import type { DraftControls } from './useDraft';

export interface DraftLineControls {
  /** The line whose sheet is open. A new free-text line is not in the draft yet. */
  openedLine: DraftLine | null;
  openLine: (line: DraftLine | null) => void;
  /** The line that was last added or raised. It is a new object each time. */
  revealedLine: { key: string } | undefined;
  /** Returns the line that now holds the item. Throws a DomainError past a limit. */
  addDraftLine: (line: DraftLine) => DraftLine;
  changeDraftLine: (line: DraftLine) => void;
  submitOpenedLine: (line: DraftLine) => void;
  removeDraftLine: (line: DraftLine) => void;
}

export function useDraftLines(
  { getDraft, updateDraft }: DraftControls,
  pricing: PricingContext,
): DraftLineControls {
  const { t } = useTranslation(['editor', 'common']);
  const ledger = useLedger();
  const showError = useShowError();
  const { showToast } = useToast();
  const [openedLine, openLine] = useState<DraftLine | null>(null);
  const [revealedLine, setRevealedLine] = useState<{ key: string }>();

  function addDraftLine(added: DraftLine): DraftLine {
    const lines = addLine(getDraft().lines, added);
    updateDraft({ lines });
    const line = findRepeatedLine(lines, added) ?? added;
    setRevealedLine({ key: line.id });
    return line;
  }

  function changeDraftLine(line: DraftLine): void {
    updateDraft({ lines: replaceLine(getDraft().lines, line) });
  }

  /** A free-text line that names a product becomes that product's line. */
  async function linkToProduct(line: DraftLine): Promise<DraftLine> {
    if (line.productId !== null) return line;
    const [product, ...namesakes] = await getProductsNamed(ledger, line.name);
    if (namesakes.length > 0) throw new DomainError('ledger.ambiguousProduct', { name: line.name });
    // Only a free-text line passes a scanned barcode on to the product, when it is posted.
    if (!product || line.barcode) return line;
    const productLine = createProductLine(product, null, pricing, line.quantity);
    return { ...setLinePrice(productLine, line.unitPrice, null), id: line.id };
  }

  async function submitLine(edited: DraftLine): Promise<void> {
    const line = await linkToProduct(edited);
    if (getDraft().lines.some(({ id }) => id === line.id)) changeDraftLine(line);
    else addDraftLine(line);
    openLine(null);
  }

  function removeDraftLine(line: DraftLine): void {
    const { lines } = getDraft();
    const index = lines.findIndex(({ id }) => id === line.id);
    updateDraft({ lines: removeLine(lines, line.id) });
    openLine(null);

    function restoreLine(): void {
      try {
        updateDraft({ lines: insertLine(getDraft().lines, line, index) });
      } catch (error) {
        showError(error);
      }
    }
    showToast({
      message: t('line.removed', { name: line.name }),
      tone: 'info',
      action: { label: t('common:undo'), onPress: restoreLine },
    });
  }

  return {
    openedLine,
    openLine,
    revealedLine,
    addDraftLine,
    changeDraftLine,
    submitOpenedLine: line => void submitLine(line).catch(showError),
    removeDraftLine,
  };
}
