import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 3500;
const ACTIONABLE_TOAST_DURATION_MS = 7000;

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Makes `hostId` the host that draws toasts, until the returned function is called. */
  registerHost: (hostId: string) => () => void;
}

interface ToastState {
  toast: Toast | null;
  activeHostId: string | undefined;
}

// Two contexts, so that showing a toast does not render the screens that can show one.
const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastStateContext = createContext<ToastState>({ toast: null, activeHostId: undefined });

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isActionable = toast.action !== undefined || toast.tone === 'error';
    const duration = isActionable ? ACTIONABLE_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      registerHost: hostId => {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(() => ({ toast, activeHostId: hostIds.at(-1) }), [toast, hostIds]);

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}

export function useToastState(): ToastState {
  return useContext(ToastStateContext);
}
