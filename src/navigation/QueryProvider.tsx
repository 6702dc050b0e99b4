import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { createQueryClient } from '../hooks/createQueryClient';

export function QueryProvider({ children }: { children: ReactNode }) {
  const { crashReporter } = usePlatform();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
