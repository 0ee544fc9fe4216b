import { account } from './account';
import { ai } from './ai';
import { common } from './common';
import { exercises } from './exercises';
import { history } from './history';
import { nutrition } from './nutrition';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { routines } from './routines';
import { settings } from './settings';
import { starters } from './starters';
import { timer } from './timer';
import { today } from './today';
import { transfer } from './transfer';
import { videos } from './videos';

export const strings = {
    account,
    ai,
    common,
    exercises,
    history,
    nutrition,
    onboarding,
    progress,
    routines,
    settings,
    starters,
    timer,
    today,
    transfer,
    videos,
};
