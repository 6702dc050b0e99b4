import { listDistinct } from './collections';
import { MONEY_SCALE, type Money } from './units';

const SUGGESTION_COUNT = 3;

/** Notes follow the 1-2-5 series in most currencies. A 2 is left out, since few people carry one. */
const NOTE_SERIES = [5, 10, 20];

/** Returns the round amounts above `amountDue` that a customer is most likely to hand over. */
export function suggestCashAmounts(amountDue: Money): Money[] {
  if (amountDue <= 0) return [];
  // Starting one order of magnitude below the amount suits the dong as well as the dollar.
  const digitCount = String(Math.floor(amountDue / MONEY_SCALE)).length;
  const smallestNote = MONEY_SCALE * 10 ** Math.max(digitCount - 2, 0);
  const notes = [1, 10].flatMap(scale => NOTE_SERIES.map(step => step * scale * smallestNote));
  const roundedAmounts = notes.map(note => Math.ceil(amountDue / note) * note);
  return listDistinct(roundedAmounts)
    .filter(amount => amount > amountDue)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
