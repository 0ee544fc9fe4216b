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

/** What stands in for content until its queries have data: a spinner, or the failure and a retry. */
export const Pending = ({ queries = [] }: { queries?: Query<unknown>[] }) => {
    const { t } = useTranslation();
    const { colors, space } = useTheme();
    const failed = queries.filter(({ isError }) => isError);
    if (failed.length === 0) {
        return (
            <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accentText}
                style={{ padding: space.wide }}
                testID="loading"
            />
        );
    }
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t('common.loadFailed')}
            message={t('common.dataIsSafe')}
        >
            <Button
                label={t('common.retry')}
                onPress={() => failed.forEach(({ refetch }) => refetch())}
            />
        </EmptyState>
    );
};

export const Loaded = <Data,>({
    query,
    children,
}: {
    query: Query<Data>;
    children: (data: Data) => ReactNode;
}) => (query.data === undefined ? <Pending queries={[query]} /> : children(query.data));
