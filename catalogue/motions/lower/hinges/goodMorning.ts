import type { Motions } from '@catalogue/figure/motion';
import { band, bandFromAnchor } from '@catalogue/figure/props/bands';
import { cableRope, PULLEY_CM } from '@catalogue/figure/props/cables';
import { rod, type Prop } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { dumbbell } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import { SIDES } from '@catalogue/figure/rig/pose';
import { placed, pointIn, rolled, shifted } from '@catalogue/figure/space/frame';
import { ARMS_CROSSED, armsHanging, atChest } from '../../shared/arms';
import { seated } from '../../shared/furnished';
import { hinged, standing } from '../../shared/standing';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { drawBandAround, drawSafetyPins } from '../common/apparatus';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import {
    BAR_IN_ELBOWS,
    BAR_ON_BACK,
    HANDS_AT_HEAD,
    holdSmithBarOnBack,
    SAFETY_BAR,
} from '../common/loads';

const BOTTOM = hinged(74, 26);
const TEMPO = { outS: 1.7, backS: 1.2, holdS: 0.1 };

const createGoodMorning = (load: Load, bottom = BOTTOM, tempo?: Parameters<typeof rep>[2]) =>
    createMotion(load, rep({ ...standing(), lean: 3 }, bottom, { ...TEMPO, ...tempo }), {
        view: [70, 10],
    });

const createPullThrough = (prop: Prop) =>
    createMotion(
        createLoad({}, prop),
        rep(
            { ...hinged(70, 36, 'shoulder'), arms: armsHanging(4, 'neutral', -42) },
            { ...standing('shoulder'), lean: 4, arms: armsHanging(4, 'neutral', 9) },
        ),
        { view: [66, 10] },
    );

const BAND_OVER_BACK: Prop = (body) =>
    SIDES.map((side) =>
        band(
            body[side].sole.origin,
            body[side].hand,
            pointIn(body.chest, forSide([2, 8, 9], side)),
            pointIn(body.chest, [-8, 7, 0]),
        ),
    );

const DOWEL_ON_SPINE = createLoad(
    {
        rightArm: { hand: [-12, 10, 0], from: 'chest', elbowTo: [0.5, 1, 0.7], isFist: true },
        leftArm: { hand: [-13, 14, 0], from: 'hips', elbowTo: 'out', isFist: true },
    },
    ({ hips }) => rod(pointIn(hips, [-13, -14, 0]), pointIn(hips, [-11, 92, 0]), 1.4, 'rope'),
);

const [PINS_X, PINS_HEIGHT_CM] = bodyIn(BAR_ON_BACK.applyTo(BOTTOM)).hands;

export const goodMorningMotions: Motions = {
    'barbell-good-morning': createGoodMorning(BAR_ON_BACK),
    'bodyweight-good-morning': createGoodMorning(HANDS_AT_HEAD),
    'band-good-morning': createGoodMorning(
        createLoad({ arms: { ...atChest(12), hand: [17, -10, 12], isFist: true } }, BAND_OVER_BACK),
    ),
    'dumbbell-good-morning': createGoodMorning(
        createLoad(
            { arms: atChest(6) },
            dumbbell(({ chest, hands }) => rolled(shifted(placed(chest, hands), [0, -5, 0]), 90)),
        ),
    ),
    'smith-machine-good-morning': createGoodMorning(
        holdSmithBarOnBack(2),
        { ...hinged(62), at: [-38, 82, 0] },
        // The hips follow an arc around the ankles. A straight path would bend the knees.
        { via: { ...hinged(31), at: [-19, 90.8, 0] } },
    ),
    'safety-bar-good-morning': createGoodMorning(SAFETY_BAR),
    'zercher-good-morning': createGoodMorning(BAR_IN_ELBOWS, hinged(62, 28)),
    'good-morning-from-pins': createGoodMorning(
        addProps(BAR_ON_BACK, drawSafetyPins(PINS_HEIGHT_CM, PINS_X - 10)),
        BOTTOM,
        { holdS: 0.9 },
    ),
    'seated-barbell-good-morning': createMotion(
        BAR_ON_BACK,
        rep(seated(36), { ...seated(36), lean: 55, nod: -15 }, LOWER_FIRST),
    ),
    'dowel-hip-hinge': createGoodMorning(DOWEL_ON_SPINE, { ...hinged(64, 26), nod: 0 }),
    'cable-pull-through': createPullThrough(cableRope([-100, PULLEY_CM.low, 0])),
    'band-pull-through': createPullThrough(bandFromAnchor([-100, 14, 0])),
    'band-hip-hinge': createGoodMorning(
        createLoad(ARMS_CROSSED, drawBandAround('hips', [-105, 88, 0])),
    ),
};
