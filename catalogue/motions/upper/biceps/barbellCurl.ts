import type { Motions } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { hinged, TALL_CM } from '../../shared/standing';
import { buildMotion, type ArmKey, type Rep, type Sequence } from '../kit/buildMotion';
import { BARBELL, EZ_BAR, LIGHT_BARBELL, ONE_ARM_BARBELL, SMITH_MACHINE } from '../kit/freeWeights';
import { STANDING } from '../kit/positions';
import { adjustRep } from '../kit/reps';
import { createBarCurl, SUPINATED } from './curl';
import { createDragCurl } from './standingCurl';

const BAR_CURL = createBarCurl(23);
const BOTTOM: ArmKey = { arm: BAR_CURL.start, moveS: 0.7 };
const HALFWAY: ArmKey = { arm: { ...BAR_CURL.start, elbow: 82 }, moveS: 0.7 };
const TOP: ArmKey = { arm: BAR_CURL.end, moveS: 0.7 };
const FULL_RANGE_S = 1.1;

/** Two reps of each range stand for its seven, to keep the loop short. */
const TWENTY_ONES: Sequence = {
    keys: [
        { ...BOTTOM, moveS: FULL_RANGE_S },
        HALFWAY,
        BOTTOM,
        HALFWAY,
        TOP,
        HALFWAY,
        TOP,
        { ...BOTTOM, moveS: FULL_RANGE_S },
        { ...TOP, moveS: FULL_RANGE_S },
        { ...BOTTOM, moveS: FULL_RANGE_S },
        { ...TOP, moveS: FULL_RANGE_S },
    ],
    view: BAR_CURL.view,
};

const CHEAT_CURL: Rep = {
    ...BAR_CURL,
    start: { ...BAR_CURL.start, raise: -4 },
    startPose: hinged(22, 20),
    endPose: { at: [0, 93, 0], lean: -6 },
    tempo: { outS: 0.7, backS: 2 },
};

export const barbellCurlMotions: Motions = {
    'barbell-curl': buildMotion(STANDING, BAR_CURL, LIGHT_BARBELL),
    'ez-bar-curl': buildMotion(STANDING, createBarCurl(25), EZ_BAR),
    'close-grip-barbell-curl': buildMotion(STANDING, createBarCurl(11), LIGHT_BARBELL, {
        view: [32, 10],
    }),
    'wide-grip-barbell-curl': buildMotion(
        STANDING,
        adjustRep(createBarCurl(36, SUPINATED), { rotate: 24 }),
        LIGHT_BARBELL,
        {
            view: [32, 10],
        },
    ),
    'close-grip-ez-bar-curl': buildMotion(STANDING, createBarCurl(13), EZ_BAR, { view: [32, 10] }),
    'barbell-drag-curl': buildMotion(STANDING, createDragCurl(23), LIGHT_BARBELL),
    'smith-machine-drag-curl': buildMotion(STANDING, createDragCurl(23), SMITH_MACHINE, {
        view: 'frontQuarter',
    }),
    'one-arm-barbell-curl': buildMotion(
        STANDING,
        adjustRep(BAR_CURL, { raise: 9 }),
        ONE_ARM_BARBELL,
    ),
    'barbell-21s': buildMotion(STANDING, TWENTY_ONES, LIGHT_BARBELL),
    'strict-curl': buildMotion(
        { ...STANDING, at: [-20, TALL_CM, 0], furniture: wall(-31) },
        adjustRep(createBarCurl(25), { raise: 10 }),
        EZ_BAR,
        { view: [58, 10] },
    ),
    'barbell-cheat-curl': buildMotion(STANDING, CHEAT_CURL, BARBELL),
};
