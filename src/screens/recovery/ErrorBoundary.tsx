import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('auth');
  return (
    <Screen
      title={t('appName')}
      footer={<Button label={t('recovery.crash.action')} onPress={onRestart} />}
    >
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
