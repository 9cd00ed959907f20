import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        text={t('general.crashed')}
        action={{ label: t('general.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Retry starts from an empty cache, in case what it held was the cause. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useDevice();
  const client = useQueryClient();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => crashReporter?.report(error)}
      onReset={() => client.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}
