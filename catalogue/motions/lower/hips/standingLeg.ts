import type { Motions, Posture } from '@catalogue/figure/motion';
import { band, bandAnchor, bandLoop } from '@catalogue/figure/props/bands';
import { cableCuff, PULLEY_CM } from '@catalogue/figure/props/cables';
import { box, chestRestUnder, post, wall } from '@catalogue/figure/props/furniture';
import { handles, lever, onBone, roller, solePlates } from '@catalogue/figure/props/machines';
import { beam, bothSides, disc, pad, tube, type Prop } from '@catalogue/figure/props/shapes';
import type { LegAngles } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { HANDS_ON_HIPS } from '../../shared/arms';
import { TALL_CM } from '../../shared/standing';
import { rep } from '../../shared/tempo';
import { drawAnkleBand, drawDialStack, holdPost, holdRail } from '../common/apparatus';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import { BAND_AT_KNEES, HANDS_AT_HIPS } from '../common/loads';
import { createRoundTrip, ON_LEFT_LEG } from '../common/poses';

const poseRightLeg = (angles: LegAngles, base = ON_LEFT_LEG): Posture => ({
    ...base,
    rightLeg: { knee: 4, point: -10, isPlumb: true, ...angles },
});

const LEANING: Posture = { ...ON_LEFT_LEG, at: [-8, TALL_CM, -4], lean: 20, nod: -8 };

/** Both hands on the frame of a cable tower in front, with its cuff on the right ankle. */
const FACING_PULLEY = createLoad({ arms: { hand: [66, 122, 18], grip: 'neutral', isFist: true } }, [
    cableCuff([62, PULLEY_CM.low, 0]),
    bothSides((sign) =>
        tube([
            [78, 132, sign * 18],
            [66, 132, sign * 18],
            [66, 112, sign * 18],
            [78, 112, sign * 18],
        ]),
    ),
]);
const PULLEY_BEHIND = addProps(HANDS_AT_HIPS, cableCuff([-80, PULLEY_CM.low, 8]));
const BESIDE_POST = holdPost([14, 112, 52]);
const BESIDE_PULLEY = createLoad(
    { leftArm: { hand: [14, 122, 62], isFist: true }, rightArm: HANDS_ON_HIPS },
    cableCuff([14, PULLEY_CM.low, -64]),
);

const createKickback = (load: Load) =>
    createMotion(
        load,
        rep(LEANING, { ...poseRightLeg({ hip: -40, knee: 8 }, LEANING), lean: 26 }),
        { view: 'side', posterKey: 1 },
    );

const createAbduction = (load: Load) =>
    createMotion(
        load,
        rep(poseRightLeg({ hip: 10, knee: 12 }), poseRightLeg({ hip: 2, out: 34 })),
        { view: 'front', posterKey: 1 },
    );

const createAdduction = (prop: Prop) =>
    createMotion(
        addProps(HANDS_AT_HIPS, prop),
        rep(poseRightLeg({ hip: 12, out: 24 }), poseRightLeg({ hip: 20, out: -26 })),
        { view: 'front' },
    );

const createHipFlexion = (load: Load) =>
    createMotion(
        load,
        rep(poseRightLeg({ hip: 2, knee: 32 }), poseRightLeg({ hip: 92, knee: 95 })),
        { view: 'side' },
    );

const createLegCurl = (load: Load) => {
    const base = { ...ON_LEFT_LEG, lean: 12 };
    return createMotion(
        load,
        rep(poseRightLeg({ hip: 6, knee: 22 }, base), {
            ...poseRightLeg({ hip: 2, knee: 115 }, base),
            dial: 28,
        }),
        { view: 'side' },
    );
};

const locateThighRoller = onBone('thigh', [0, -33, 12], 'right');
const ABDUCTION_MACHINE: Prop = [
    post([-24, 92, 6]),
    disc([-22, 92, 6], [1, 0, 0], 14, 4, 'iron'),
    drawDialStack([-30, 0, -48]),
    handles(),
    bothSides((sign) => [
        tube(
            [
                [-24, 104, sign * 34],
                [24, 104, sign * 34],
            ],
            2,
            'frame',
        ),
        beam([-24, 104, sign * 34], [-24, 92, 6], 4),
    ]),
    (body) => {
        const centre = locateThighRoller(body);
        return [
            disc(centre, [1, 0, 0], 6, 32, 'pad'),
            tube([[-20, 92, 6], [-20, centre[1], centre[2]], centre], 2, 'frame'),
        ];
    },
];

const locateCurlRoller = onBone('shin', [-9, -35, 0], 'right');
const LEG_CURL_MACHINE = createLoad({ arms: { hand: [42, 116, 20], grip: 'neutral' } }, [
    pad([13, 56, 0], [13, 86, 0], 40, 8),
    post([20, 106, 0]),
    bothSides((sign) => beam([20, 104, 0], [42, 109, sign * 20], 3)),
    handles(),
    roller(locateCurlRoller, 22),
    lever([0, 51, 26], locateCurlRoller),
    beam([0, 51, 26], [20, 51, 0], 4),
    drawDialStack([58, 0, -20]),
]);

const KICKBACK_BASE: Posture = { ...ON_LEFT_LEG, at: [-8, 90, -4], lean: 58, nod: -20 };
const KICKBACK_MACHINE = createLoad({ arms: { hand: [68, 98, 22], grip: 'neutral' } }, [
    chestRestUnder(KICKBACK_BASE, 22),
    handles(),
    bothSides((sign) => beam([34, 88, 0], [68, 91, sign * 22], 3)),
    solePlates('right'),
    lever([-6, 118, -32], ({ right }) => pointIn(right.sole, [0, -3, 0])),
    post([-6, 118, -32]),
    drawDialStack([40, 0, -55]),
]);

const TERMINAL_ANCHOR: Vec = [85, 48, 12];
const TERMINAL_BAND = [
    bandAnchor(TERMINAL_ANCHOR),
    band(
        TERMINAL_ANCHOR,
        onBone('thigh', [-3, -40, 7], 'right'),
        onBone('thigh', [-7, -40, 0], 'right'),
        onBone('thigh', [-3, -40, -7], 'right'),
        TERMINAL_ANCHOR,
    ),
];
const poseTerminalExtension = (heel: number): Posture => ({
    at: [-8, TALL_CM, 0],
    leftLeg: { foot: [-14, 0, 12] },
    rightLeg: { foot: [4, 0, 12], heel },
});

export const standingLegMotions: Motions = {
    'cable-glute-kickback': createKickback(FACING_PULLEY),
    'band-glute-kickback': createKickback(addProps(holdRail(55), bandLoop('ankles'))),
    'standing-hip-extension': createKickback(holdRail(55)),
    'machine-glute-kickback': createMotion(
        KICKBACK_MACHINE,
        rep(poseRightLeg({ hip: 18, knee: 95 }, KICKBACK_BASE), {
            ...poseRightLeg({ hip: -58, knee: 14 }, KICKBACK_BASE),
            dial: 30,
        }),
        { view: 'side' },
    ),
    'standing-machine-hip-abduction': createAbduction(
        createLoad({ arms: { hand: [22, 110, 34], grip: 'neutral' } }, ABDUCTION_MACHINE),
    ),
    'cable-hip-abduction': createAbduction(BESIDE_PULLEY),
    'band-hip-abduction': createAbduction(addProps(BESIDE_POST, bandLoop('ankles'))),
    'standing-hip-abduction': createAbduction(BESIDE_POST),
    'hip-hike': createMotion(
        addProps(HANDS_AT_HIPS, box([2, 16, -22], 40, 42)),
        createRoundTrip(
            [12, -12].map((tilt): Posture => ({
                at: [-3, TALL_CM + 16, -3],
                tilt,
                sideBend: -1.4 * tilt,
                leftLeg: { foot: [0, 16, 9] },
                rightLeg: { hip: 0, out: tilt + 3 },
            })),
            1,
            1.3,
        ),
        { view: [-20, 8] },
    ),
    'standing-clamshell': createMotion(
        addProps(BAND_AT_KNEES, wall(-42)),
        createRoundTrip(
            [0, 1.3].map((kneeOut): Posture => ({
                at: [-13, 88, -3],
                lean: 18,
                leftLeg: ON_LEFT_LEG.leftLeg,
                rightLeg: { ankle: [-33, 46, 8], kneeTo: [1, 0, kneeOut] },
            })),
        ),
        { view: 'frontQuarter' },
    ),
    'cable-hip-adduction': createAdduction(cableCuff([18, PULLEY_CM.low, 92])),
    'band-hip-adduction': createAdduction(drawAnkleBand([18, 14, 98])),
    'band-hip-flexion': createHipFlexion(addProps(HANDS_AT_HIPS, drawAnkleBand([-75, 12, 8]))),
    'cable-hip-flexion': createHipFlexion(PULLEY_BEHIND),
    'cable-leg-extension': createMotion(
        PULLEY_BEHIND,
        rep(poseRightLeg({ hip: 52, knee: 92 }), poseRightLeg({ hip: 52 })),
        { view: 'side' },
    ),
    'terminal-knee-extension': createMotion(
        addProps(HANDS_AT_HIPS, TERMINAL_BAND),
        rep(poseTerminalExtension(30), poseTerminalExtension(0), { holdS: 0.8 }),
        { view: 'side' },
    ),
    'standing-leg-curl': createLegCurl(LEG_CURL_MACHINE),
    'cable-standing-leg-curl': createLegCurl(FACING_PULLEY),
    'bodyweight-standing-leg-curl': createLegCurl(holdRail()),
};
