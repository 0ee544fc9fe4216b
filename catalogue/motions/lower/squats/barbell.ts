import type { Motions } from '@catalogue/figure/motion';
import { onShoulders } from '@catalogue/figure/props/mounts';
import { rack } from '@catalogue/figure/props/stations';
import { barbell } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import { backRack } from '../../shared/arms';
import { drawBandsFromAbove, drawBandsToFloor, drawChains } from '../../shared/barResistance';
import { kneeling } from '../../shared/floor';
import { standing } from '../../shared/standing';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { drawSafetyPins, holdRail } from '../common/apparatus';
import { addProps, BARBELL_VIEW, createLoad, createMotion, createSmithLoad } from '../common/load';
import {
    BAR_IN_ELBOWS,
    BAR_ON_BACK,
    BAR_OVERHEAD,
    BAR_RACKED,
    CROSSED_ON_BAR,
    holdBarOnShoulders,
    holdSmithBarOnBack,
    REACHING,
    SAFETY_BAR,
} from '../common/loads';
import { createBoxSquat, createHeelsElevatedSquat, createSquat, poseSquatBottom } from './squat';

const LOW_BAR = createLoad(
    { arms: { ...backRack(42), hand: [-12, -3, 42], elbowTo: [-0.6, -1, 0.1] } },
    barbell(),
    { view: BARBELL_VIEW, squatLean: 48 },
);

const AT_PINS = poseSquatBottom(BAR_ON_BACK, 'shoulder', 0.88);
const OVER_PINS = addProps(
    BAR_ON_BACK,
    drawSafetyPins(bodyIn(BAR_ON_BACK.applyTo(AT_PINS)).hands[1]),
);
const WITH_BANDS = addProps(BAR_ON_BACK, drawBandsToFloor(2));
const WITH_CHAINS = addProps(BAR_ON_BACK, drawChains(165));

export const barbellSquatMotions: Motions = {
    'barbell-back-squat': createSquat(BAR_ON_BACK),
    'low-bar-squat': createSquat(LOW_BAR, { bottom: { at: [-29, 45, 0] } }),
    'barbell-pause-squat': createSquat(BAR_ON_BACK, { pauseS: 2 }),
    'barbell-box-squat': createBoxSquat(BAR_ON_BACK),
    'barbell-sumo-squat': createSquat(BAR_ON_BACK, { stance: 'wide', depth: 0.92 }),
    'barbell-narrow-stance-squat': createSquat(BAR_ON_BACK, { stance: 'together', depth: 0.92 }),
    'barbell-heels-elevated-squat': createHeelsElevatedSquat(BAR_ON_BACK),
    'barbell-half-squat': createSquat(BAR_ON_BACK, { depth: 0.52 }),
    'barbell-quarter-squat': createSquat(BAR_ON_BACK, { depth: 0.22 }),
    'safety-bar-squat': createSquat(SAFETY_BAR),
    'hatfield-squat': createSquat({
        ...addProps(holdRail(46, 108), SAFETY_BAR.prop),
        squatLean: 22,
    }),
    'barbell-kneeling-squat': createMotion(
        addProps(BAR_ON_BACK, rack(-48, 92)),
        rep(kneeling(), { ...kneeling(0.85), lean: 32, nod: -12 }, LOWER_FIRST),
    ),
    'pin-squat': createSquat(OVER_PINS, { depth: 0.88, pauseS: 0.9 }),
    'anderson-squat': createMotion(OVER_PINS, [
        { ...AT_PINS, moveS: 1.3, holdS: 1.5 },
        { ...standing('shoulder'), lean: 3, holdS: 0.3 },
    ]),
    'barbell-squat-with-bands': createSquat(WITH_BANDS),
    'barbell-squat-with-chains': createSquat(WITH_CHAINS),
    'reverse-band-squat': createSquat(addProps(BAR_ON_BACK, drawBandsFromAbove(1))),
    'box-squat-with-bands': createBoxSquat(WITH_BANDS),
    'box-squat-with-chains': createBoxSquat(WITH_CHAINS),
    'barbell-front-squat': createSquat(BAR_RACKED),
    'cross-arm-front-squat': createSquat(holdBarOnShoulders(CROSSED_ON_BAR)),
    'front-box-squat': createBoxSquat(BAR_RACKED),
    'frankenstein-squat': createSquat(holdBarOnShoulders({ arms: { ...REACHING, raise: 92 } })),
    'zercher-squat': createSquat(BAR_IN_ELBOWS, { depth: 0.92 }),
    'barbell-overhead-squat': createSquat(BAR_OVERHEAD),
    'smith-machine-squat': createSquat(holdSmithBarOnBack()),
    'smith-machine-front-squat': createSquat({
        ...createSmithLoad(5, CROSSED_ON_BAR, onShoulders),
        squatLean: 20,
    }),
    'smith-machine-hack-squat': createSquat(
        { ...holdSmithBarOnBack(-42), squatLean: 6 },
        { depth: 0.88 },
    ),
    'smith-machine-sumo-squat': createSquat(holdSmithBarOnBack(), { stance: 'wide', depth: 0.92 }),
    'smith-machine-box-squat': createBoxSquat(holdSmithBarOnBack(-8)),
};
