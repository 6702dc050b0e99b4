import { PrintQueueScreen } from './PrintQueueScreen';
import { PrintSettingsScreen } from './PrintSettingsScreen';

export type PrintingParamList = {
  PrintSettings: undefined;
  PrintQueue: undefined;
};

export const printingRoutes = {
  PrintSettings: PrintSettingsScreen,
  PrintQueue: PrintQueueScreen,
};
