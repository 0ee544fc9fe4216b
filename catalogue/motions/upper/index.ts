import type { Motions } from '@catalogue/figure/motion';
import { cableRowMotions } from './back/cableRow';
import { freeWeightRowMotions } from './back/freeWeightRow';
import { pulldownMotions } from './back/pulldown';
import { standingCurlMotions } from './biceps/standingCurl';
import { supportedCurlMotions } from './biceps/supportedCurl';
import { barbellPressMotions } from './chest/barbellPress';
import { dumbbellPressMotions } from './chest/dumbbellPress';
import { flyMotions } from './chest/fly';
import { machinePressMotions } from './chest/machinePress';
import { pulloverMotions } from './chest/pullover';
import { gripMotions } from './forearms/grip';
import { wristMotions } from './forearms/wrist';
import { neckMotions } from './neck/neck';
import { frontRaiseMotions } from './shoulders/frontRaise';
import { lateralRaiseMotions } from './shoulders/lateralRaise';
import { overheadPressMotions } from './shoulders/overheadPress';
import { rearDeltMotions } from './shoulders/rearDelt';
import { rotatingPressMotions } from './shoulders/rotatingPress';
import { rotatorCuffMotions } from './shoulders/rotatorCuff';
import { shrugMotions } from './shoulders/shrug';
import { lyingExtensionMotions } from './triceps/lyingExtension';
import { overheadExtensionMotions } from './triceps/overheadExtension';
import { pushdownMotions } from './triceps/pushdown';

export const upperMotions: Motions = {
    ...cableRowMotions,
    ...freeWeightRowMotions,
    ...pulldownMotions,
    ...standingCurlMotions,
    ...supportedCurlMotions,
    ...barbellPressMotions,
    ...dumbbellPressMotions,
    ...flyMotions,
    ...machinePressMotions,
    ...pulloverMotions,
    ...gripMotions,
    ...wristMotions,
    ...neckMotions,
    ...frontRaiseMotions,
    ...lateralRaiseMotions,
    ...overheadPressMotions,
    ...rearDeltMotions,
    ...rotatingPressMotions,
    ...rotatorCuffMotions,
    ...shrugMotions,
    ...lyingExtensionMotions,
    ...overheadExtensionMotions,
    ...pushdownMotions,
};
