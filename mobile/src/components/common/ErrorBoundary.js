import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from './States';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView
      style={{
        flex: 1,
        justifyContent: 'center',
        padding: SPACING.screen,
        backgroundColor: colors.background,
      }}
    >
      <EmptyState
        icon="bandage"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.restart')}
        onAction={onRestart}
      />
    </SafeAreaView>
  );
}

/** Restarting mounts `children` afresh, which returns to the first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
