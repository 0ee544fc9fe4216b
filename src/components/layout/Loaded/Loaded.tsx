import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@src/theme/theme';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';

interface Query<Data> {
    data: Data | undefined;
    isError: boolean;
    refetch: () => unknown;
}

export const LoadFailure = ({ onRetry }: { onRetry: () => void }) => {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t('common.loadFailed')}
            message={t('common.dataIsSafe')}
        >
            <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
    );
};

/** The placeholder for content whose `queries` have no data: a spinner, or the failure and a retry. */
export const Pending = ({ queries = [] }: { queries?: Query<unknown>[] }) => {
    const { t } = useTranslation();
    const { colors, space } = useTheme();
    const failedQueries = queries.filter(({ isError }) => isError);
    if (failedQueries.length === 0) {
        return (
            <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accentText}
                style={{ padding: space.wide }}
                testID="loading"
            />
        );
    }
    return <LoadFailure onRetry={() => failedQueries.forEach(({ refetch }) => refetch())} />;
};

export const Loaded = <Data,>({
    query,
    children,
}: {
    query: Query<Data>;
    children: (data: Data) => ReactNode;
}) => (query.data === undefined ? <Pending queries={[query]} /> : children(query.data));
