import { TILLBOOK_API_URL } from '@env';

/** Babel inlines the setting from the environment or from `.env`. */
export const apiUrl = (TILLBOOK_API_URL ?? 'http://localhost:8000').replace(/\/+$/, '');
