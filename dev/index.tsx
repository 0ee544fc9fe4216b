import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createAdapters } from '@src/adapters/createAdapters';
import { createApp } from '@src/root/createApp';
import { createLocalBilling } from './billing';
import { launch } from './launch';
import { createNotifier } from './notifier';
import { seedIfEmpty } from './seedIfEmpty';

const adapters = createAdapters({ serverUrl: launch.serverUrl });

registerRootComponent(
    createApp({
        ...adapters,
        notifier: createNotifier(),
        billing: createLocalBilling(adapters),
        openSql: async () => {
            const runSql = await adapters.openSql();
            await seedIfEmpty(runSql, launch);
            return runSql;
        },
    }),
);
