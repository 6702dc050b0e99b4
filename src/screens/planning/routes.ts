import { DebtRemindersScreen } from './DebtRemindersScreen';
import { ReorderScreen } from './ReorderScreen';

export type PlanningParamList = {
  Reorder: undefined;
  DebtReminders: undefined;
};

export const planningRoutes = {
  Reorder: ReorderScreen,
  DebtReminders: DebtRemindersScreen,
};
