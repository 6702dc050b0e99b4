import type { PlatformServices } from '../platform/platformServices';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
