import type { PickedFile } from '../../platform/mediaServices';
import { BackupScreen } from './BackupScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export type BackupParamList = {
  Backup: undefined;
  RestoreBackup: { file: PickedFile };
};

export const backupRoutes = { Backup: BackupScreen, RestoreBackup: RestoreBackupScreen };
