import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppConfig, Dependencies } from '@src/ports/dependencies';
import { createHttpBackend } from './account/httpBackend';
import { secrets } from './account/secrets';
import { mealPhotos } from './ai/mealPhotos';
import { deviceCipher } from './cipher/deviceCipher';
import { createDevice } from './device';
import { deviceFiles } from './files/deviceFiles';
import { createNutritionAdapters } from './nutrition';
import { packs } from './packs';
import { posterCache } from './posterCache';
import { createSignals } from './signals';
import { openSql } from './sqlite';

export const createAdapters = (config: AppConfig): Omit<Dependencies, 'notifier'> => ({
    ...config,
    now: () => Date.now(),
    newId: randomUUID,
    openSql,
    storage: AsyncStorage,
    packs,
    device: createDevice(),
    signals: createSignals(),
    callBackend: createHttpBackend(config.serverUrl),
    secrets,
    files: deviceFiles,
    cipher: deviceCipher,
    mealPhotos,
    posterCache,
    billing: null,
    adGate: null,
    ...createNutritionAdapters(config),
});
