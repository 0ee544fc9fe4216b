import type { Motions } from '@catalogue/figure/motion';
import { cableRowMotions } from './back/cableRow';
import { freeWeightRowMotions } from './back/freeWeightRow';
import { landmineRowMotions } from './back/landmineRow';
import { machineRowMotions } from './back/machineRow';
import { pulldownMotions } from './back/pulldown';
import { supportedRowMotions } from './back/supportedRow';
import { barbellCurlMotions } from './biceps/barbellCurl';
import { concentrationCurlMotions } from './biceps/concentrationCurl';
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
import { facePullMotions } from './shoulders/facePull';
import { frontRaiseMotions } from './shoulders/frontRaise';
import { haloMotions } from './shoulders/halo';
import { landminePressMotions } from './shoulders/landminePress';
import { lateralRaiseMotions } from './shoulders/lateralRaise';
import { machineShoulderPressMotions } from './shoulders/machineShoulderPress';
import { overheadPressMotions } from './shoulders/overheadPress';
import { rearDeltMotions } from './shoulders/rearDelt';
import { rotatingPressMotions } from './shoulders/rotatingPress';
import { rotatorCuffMotions } from './shoulders/rotatorCuff';
import { shrugMotions } from './shoulders/shrug';
import { uprightRowMotions } from './shoulders/uprightRow';
import { yRaiseMotions } from './shoulders/yRaise';
import { lyingExtensionMotions } from './triceps/lyingExtension';
import { overheadExtensionMotions } from './triceps/overheadExtension';
import { pushdownMotions } from './triceps/pushdown';

export const upperMotions: Motions = {
    ...cableRowMotions,
    ...freeWeightRowMotions,
    ...landmineRowMotions,
    ...machineRowMotions,
    ...pulldownMotions,
    ...supportedRowMotions,
    ...barbellCurlMotions,
    ...concentrationCurlMotions,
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
    ...facePullMotions,
    ...frontRaiseMotions,
    ...haloMotions,
    ...landminePressMotions,
    ...lateralRaiseMotions,
    ...machineShoulderPressMotions,
    ...overheadPressMotions,
    ...rearDeltMotions,
    ...rotatingPressMotions,
    ...rotatorCuffMotions,
    ...shrugMotions,
    ...uprightRowMotions,
    ...yRaiseMotions,
    ...lyingExtensionMotions,
    ...overheadExtensionMotions,
    ...pushdownMotions,
};
