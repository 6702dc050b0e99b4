import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LabelSize, ThreePartSize } from '../printing/papers';

export interface Printer {
  kind: 'bluetooth' | 'cloud';
  /** The Bluetooth address, or the server's id of a cloud printer. */
  address: string;
  name: string;
}

export type PrinterRole = 'receipt' | 'label';

/** The hardware beside this device. What is printed, and in which format, is a shop setting. */
interface PrintersState {
  printersByRole: Record<PrinterRole, Printer | null>;
  labelSize: LabelSize;
  threePartSize: ThreePartSize;
}

const initialState: PrintersState = {
  printersByRole: { receipt: null, label: null },
  labelSize: '40x30',
  threePartSize: 'half',
};

export const printersSlice = createSlice({
  name: 'printers',
  initialState,
  reducers: {
    printerSelected(state, action: PayloadAction<{ role: PrinterRole; printer: Printer | null }>) {
      state.printersByRole[action.payload.role] = action.payload.printer;
    },
    cloudPrinterRemoved(state, { payload: id }: PayloadAction<string>) {
      if (state.printersByRole.receipt?.address === id) state.printersByRole.receipt = null;
    },
    labelSizeSelected(state, action: PayloadAction<LabelSize>) {
      state.labelSize = action.payload;
    },
    threePartSizeSelected(state, action: PayloadAction<ThreePartSize>) {
      state.threePartSize = action.payload;
    },
  },
});

export const { printerSelected, cloudPrinterRemoved, labelSizeSelected, threePartSizeSelected } =
  printersSlice.actions;
