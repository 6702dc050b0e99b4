import type { ApiClient } from '../api/createApiClient';
import { createRequiredContext } from '../context/createRequiredContext';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
