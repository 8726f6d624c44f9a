import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useNow } from '@/hooks/useNow';
import { reportError } from '@/services/crashReports';

const RETRY_INTERVAL_MS = 10_000;

interface SilentErrorBoundaryProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** For a part without a Retry button. It renders `children` again every RETRY_INTERVAL_MS. */
export function SilentErrorBoundary({ fallback = null, children }: SilentErrorBoundaryProps) {
  const now = useNow(RETRY_INTERVAL_MS);
  const [isReported, setIsReported] = useState(false);

  function reportFirstError(error: unknown): void {
    if (!isReported) {
      setIsReported(true);
      reportError(error);
    }
  }

  return (
    <ErrorBoundary fallback={fallback} resetKeys={[now]} onError={reportFirstError}>
      {children}
    </ErrorBoundary>
  );
}
