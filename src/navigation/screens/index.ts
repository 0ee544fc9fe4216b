import type { ComponentType } from 'react';
import { accountScreens } from './account';
import { aiScreens } from './ai';
import { exercisesScreens } from './exercises';
import { generalScreens } from './general';
import { historyScreens } from './history';
import { nutritionScreens } from './nutrition';
import { progressScreens } from './progress';
import { trainingScreens } from './training';
import { transferScreens } from './transfer';
import { videosScreens } from './videos';

const features = [
    generalScreens,
    accountScreens,
    aiScreens,
    exercisesScreens,
    historyScreens,
    nutritionScreens,
    progressScreens,
    trainingScreens,
    transferScreens,
    videosScreens,
];

export const screensIn = (navigator: 'drawer' | 'stack') =>
    features.flatMap(
        (feature) => Object.entries(feature[navigator] ?? {}) as [string, () => ComponentType][],
    );
