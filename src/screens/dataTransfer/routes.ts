import type { ImportKind } from '../../domain/importing/importFields';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export type DataTransferParamList = {
  Import: { kind: ImportKind };
  Export: undefined;
};

export const dataTransferRoutes = {
  Import: ImportScreen,
  Export: ExportScreen,
};
