import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { block, tube, type Prop } from '@catalogue/figure/props/shapes';
import type { Leg } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import {
    add,
    along,
    between,
    smoothStep,
    subtract,
    type Vec,
} from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { STANCES, type Stance } from '../../shared/standing';
import { flight, passThroughPose } from '../../shared/tempo';
import { FLIGHT_LEG, liftLeftLeg, swingArms, TAKE_OFF_HEIGHT_CM, TUCKED_LEG } from './jump';

const BENT_ARMS = swingArms(5, 85);

/** One rebound on the forefoot, from ground contact at `from` to touchdown at `to`. */
const createHopKeys = (
    from: Vec,
    to: Vec,
    stance: Stance,
    riseCm = 11,
    flightLeg: Leg = { ...FLIGHT_LEG, out: stance === 'together' ? -2 : 2, point: 25 },
): Key[] => {
    const poseContact = (position: Vec, hips: Vec, heel: number) =>
        movePose<Posture>(
            { at: hips, lean: 5, legs: { ...STANCES[stance], heel }, arms: BENT_ARMS },
            position,
        );
    const stride = subtract(to, from);
    const extendedHips: Vec = [0, TAKE_OFF_HEIGHT_CM - 1, 0];
    return [
        passThroughPose(
            poseContact(from, [-4, TAKE_OFF_HEIGHT_CM - 0.8 * riseCm, 0], 10),
            0.06 + riseCm / 250,
        ),
        ...flight(
            poseContact(from, along(extendedHips, stride, 0.15), 36),
            {
                at: add(between(from, to), [0, TAKE_OFF_HEIGHT_CM + riseCm, 0]),
                lean: 5,
                legs: flightLeg,
                arms: swingArms(1.6 * riseCm, 85),
            },
            poseContact(to, along(extendedHips, stride, -0.15), 30),
            0.06 + riseCm / 250,
        ),
    ];
};

const createLateralHopKeys = (offsetCm: number, stance: Stance, riseCm?: number, flightLeg?: Leg) =>
    [-offsetCm, offsetCm].flatMap((z) =>
        createHopKeys([0, 0, z], [0, 0, -z], stance, riseCm, flightLeg),
    );

const POGO_KEYS = createHopKeys(WORLD.origin, WORLD.origin, 'hip');
const drawFloorLine = (z: number) => block([0, 0.2, z], [90, 0.4, 4], 'band');

const HURDLE_HEIGHT_CM = 28;
const HURDLE_SPACING_CM = 100;

const drawHurdle = (start: Vec, end: Vec, heightCm = HURDLE_HEIGHT_CM) =>
    tube(
        [start, add(start, [0, heightCm, 0]), add(end, [0, heightCm, 0]), end],
        (1.4 * heightCm) / HURDLE_HEIGHT_CM,
        'band',
    );

/** The hurdles move with the floor and shrink at both ends of the row, so that the loop is seamless. */
const HURDLE_ROW: Prop = ({ phase }) =>
    [-0.5, 0.5, 1.5].map((index) => {
        const x = (index - phase) * HURDLE_SPACING_CM;
        const size = Math.max(0.01, smoothStep(150, 120, Math.abs(x)));
        return drawHurdle([x, 0, -30 * size], [x, 0, 30 * size], HURDLE_HEIGHT_CM * size);
    });

export const hopMotions: Motions = {
    'pogo-jump': { keys: POGO_KEYS, posterKey: 2 },
    'single-leg-pogo-hop': { keys: liftLeftLeg(POGO_KEYS), view: [68, 10], posterKey: 2 },
    'lateral-line-hop': {
        keys: createLateralHopKeys(20, 'together'),
        props: [drawFloorLine(0)],
        view: [16, 14],
    },
    'single-leg-lateral-hop': {
        keys: liftLeftLeg(createLateralHopKeys(17, 'hip')),
        props: [drawFloorLine(12)],
        view: [26, 14],
    },
    'hurdle-hop': {
        keys: createHopKeys(WORLD.origin, [HURDLE_SPACING_CM, 0, 0], 'hip', 28, TUCKED_LEG),
        props: [HURDLE_ROW],
        travel: [HURDLE_SPACING_CM, 0, 0],
        posterKey: 2,
    },
    'lateral-hurdle-hop': {
        keys: createLateralHopKeys(40, 'hip', 28, TUCKED_LEG),
        props: [drawHurdle([-28, 0, 0], [32, 0, 0])],
        view: [22, 12],
        posterKey: 2,
    },
};
