import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppConfig, Dependencies } from '@src/ports/dependencies';
import { createAccountAdapters } from './account';
import { aiAdapters } from './ai';
import { createDevice } from './device';
import { createNutritionAdapters } from './nutrition';
import { packs } from './packs';
import { createSignals } from './signals';
import { openSql } from './sqlite';
import { createTransferAdapters } from './transfer';
import { createVideosAdapters } from './videos';

export const createAdapters = (config: AppConfig): Omit<Dependencies, 'notifier'> => ({
    ...config,
    now: () => Date.now(),
    newId: randomUUID,
    openSql,
    storage: AsyncStorage,
    packs,
    device: createDevice(),
    signals: createSignals(),
    ...createAccountAdapters(config),
    ...aiAdapters,
    ...createNutritionAdapters(config),
    ...createTransferAdapters(config),
    ...createVideosAdapters(),
});
