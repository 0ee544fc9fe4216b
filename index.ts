import { registerRootComponent } from 'expo';
import { createAdapters } from '@src/adapters/createAdapters';
import { createApp } from '@src/root/createApp';
import { createNotifier } from './dev/notifier';

registerRootComponent(
    createApp({
        ...createAdapters({
            serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
            contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
        }),
        notifier: createNotifier(),
    }),
);
