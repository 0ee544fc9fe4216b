import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { cableCuff, PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { disc, type Prop } from '@catalogue/figure/props/shapes';
import { smithMachine } from '@catalogue/figure/props/stations';
import { dumbbell } from '@catalogue/figure/props/weights';
import { SIDES, type LegAngles } from '@catalogue/figure/rig/pose';
import { placed, shifted, WORLD } from '@catalogue/figure/space/frame';
import { add, onFloor } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { kneelingLeg, quadruped } from '../../shared/floor';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { ANKLE_WEIGHTS } from '../common/apparatus';
import { createRoundTrip, ON_LEFT_KNEE } from '../common/poses';

const poseRightLeg = (angles: LegAngles): Posture => ({
    ...ON_LEFT_KNEE,
    rightLeg: { point: 35, isPlumb: true, ...angles },
});

const KNEE_DOWN = poseRightLeg({ hip: 2, knee: 106, point: 50 });
const SOLE_UP = poseRightLeg({ hip: -94, knee: 88, point: 0 });
const LEG_LEVEL = poseRightLeg({ hip: -94, knee: 3 });

const createKick = (prop: Prop = [], start = KNEE_DOWN, end = SOLE_UP): Motion => ({
    keys: rep(start, end),
    props: [prop],
    view: [80, 14],
    posterKey: 1,
});

const createFireHydrant = (prop?: Prop): Motion => ({
    ...createKick(prop, KNEE_DOWN, { ...poseRightLeg({ hip: 2, knee: 95, out: 68 }), roll: 6 }),
    view: [142, 20],
});

const DUMBBELL_BEHIND_KNEE = dumbbell(({ right }) => shifted(right.thigh, [-9, -32, 0]));
const SMITH_BAR_ON_SOLE = smithMachine(-52, ({ right }) =>
    placed(WORLD, [-52, right.sole.origin[1] + 1.5, 0]),
);

const raiseOntoBench = (pose: Posture) =>
    movePose<Posture>({ ...pose, arms: { palm: [55, 0, 9], elbowTo: 'down' } }, [
        0,
        BENCH_HEIGHT_CM,
        0,
    ]);

const poseKneeSlide = (out: number): Posture => ({
    ...quadruped(),
    legs: { ...kneelingLeg(), knee: 98, out, slides: true },
});
const KNEE_SLIDERS: Prop = (body) =>
    SIDES.map((side) => disc(add(onFloor(body[side].knee), [0, 0.5, 0]), [0, 1, 0], 11, 1, 'band'));

export const quadrupedMotions: Motions = {
    'donkey-kick': createKick(),
    'straight-leg-donkey-kick': createKick([], poseRightLeg({ hip: -64, knee: 3 }), LEG_LEVEL),
    'band-donkey-kick': createKick(bandLoop('knees')),
    'ankle-weight-donkey-kick': createKick(ANKLE_WEIGHTS),
    'dumbbell-donkey-kick': createKick(
        DUMBBELL_BEHIND_KNEE,
        poseRightLeg({ hip: -4, knee: 120 }),
        poseRightLeg({ hip: -90, knee: 120 }),
    ),
    'smith-machine-donkey-kick': {
        ...createKick(
            SMITH_BAR_ON_SOLE,
            { ...ON_LEFT_KNEE, rightLeg: { ankle: [-47, 52, 9], point: 28 } },
            { ...ON_LEFT_KNEE, rightLeg: { ankle: [-47, 92, 9], point: 5 } },
        ),
        view: 'quarter',
    },
    'glute-rainbow': {
        keys: createRoundTrip(
            [
                poseRightLeg({ hip: -62, knee: 3, out: 34 }),
                LEG_LEVEL,
                poseRightLeg({ hip: -65, knee: 3, out: -28 }),
            ],
            1.4,
            1.4,
        ),
        view: [145, 22],
        posterKey: 1,
    },
    'fire-hydrant': createFireHydrant(),
    'band-fire-hydrant': createFireHydrant(bandLoop('knees')),
    'kneeling-cable-kickback': createKick(
        [bench([12, BENCH_HEIGHT_CM, -2]), cableCuff([105, PULLEY_CM.low, 26])],
        raiseOntoBench(poseRightLeg({ hip: 10, knee: 60, out: 16, point: 0 })),
        raiseOntoBench(poseRightLeg({ hip: -86, knee: 6, out: 6, point: 0 })),
    ),
    'slider-hip-adduction': {
        keys: rep(poseKneeSlide(2), poseKneeSlide(42), LOWER_FIRST),
        props: [KNEE_SLIDERS],
        view: [150, 24],
    },
};
