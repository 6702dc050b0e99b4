import type { ReactNode } from 'react';
import { LockedState, Screen } from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

/** Mounts `children`, and so runs their queries, only for a user with the `funds` permission. */
export function FundsGate({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useRootNavigation();
  if (usePermission('funds')) return children;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <LockedState />
    </Screen>
  );
}
