import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves once the system's print dialog is open. */
  printPdf(path: string): Promise<void>;
}

export const NativeTillbookPrint = TurboModuleRegistry.getEnforcing<Spec>('TillbookPrint');
