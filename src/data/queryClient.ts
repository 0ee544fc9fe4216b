import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { ServiceContext, TableName } from '@src/services/context';

declare module '@tanstack/react-query' {
    interface Register {
        /** A query is read again whenever a commit changes one of its tables. */
        queryMeta: { tables?: readonly TableName[] };
        /** Without this, a failure shows a notice with a retry. */
        mutationMeta: { showsOwnError?: boolean };
    }
}

export const createQueryClient = (
    { database }: ServiceContext,
    onSaveFailure: (retry: () => void) => void,
): QueryClient => {
    const client = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, retry: false },
            mutations: { networkMode: 'always' },
        },
        mutationCache: new MutationCache({
            onError: (_error, variables, _context, mutation) => {
                if (mutation.meta?.showsOwnError) return;
                // A second failure comes back through here.
                onSaveFailure(() => void mutation.execute(variables).catch(() => undefined));
            },
        }),
    });

    database.onChange((changed) => {
        const predicate = ({ meta }: { meta?: { tables?: readonly TableName[] } }) =>
            meta?.tables?.some((table) => changed.has(table)) ?? false;
        // Dropping what no screen shows means that a form never opens on an old copy.
        client.removeQueries({
            predicate: (query) => predicate(query) && query.getObserversCount() === 0,
        });
        // A first read that is still under way is not restarted by invalidation alone.
        void client
            .cancelQueries({ predicate })
            .then(() => client.invalidateQueries({ predicate }));
    });

    return client;
};
