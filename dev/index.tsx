import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createAdapters } from '@src/adapters/createAdapters';
import { createApp } from '@src/root/createApp';
import { localAdGate } from './adGate';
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
        adGate: localAdGate,
        openSql: async () => {
            const runSql = await adapters.openSql();
            await seedIfEmpty(runSql, launch);
            return runSql;
        },
    }),
);
