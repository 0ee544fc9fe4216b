import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { LoadFailure } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';

const ScreenFailure = ({ resetErrorBoundary }: FallbackProps) => (
    <Page title="Repique">
        <LoadFailure onRetry={resetErrorBoundary} />
    </Page>
);

/** Confines a render error to its screen. Uncaught, it ends the process and any running workout. */
export const renderScreenLayout = ({ children }: { children: ReactNode }) => (
    <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
);
