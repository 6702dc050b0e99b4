import { createRequiredContext } from '../context/createRequiredContext';
import type { Session } from '../features/sessionSlice';

/** The signed-in user with their shop, plan, membership and device. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
