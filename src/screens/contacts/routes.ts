import type { PartyKind } from '../../domain/masterRecords';
import { PartyFormScreen } from './PartyFormScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';
import { StatementScreen } from './StatementScreen';

export type ContactsParamList = {
  PartyForm: { kind: PartyKind; partyId?: string };
  Statement: { partyId: string };
  /** `documentId` is the document to settle; `replacedDocumentId` is the payment to correct. */
  RecordPayment: { partyId: string; documentId?: string; replacedDocumentId?: string };
};

export const contactsRoutes = {
  PartyForm: PartyFormScreen,
  Statement: StatementScreen,
  RecordPayment: RecordPaymentScreen,
};
