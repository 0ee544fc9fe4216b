import type { LimbName } from '@catalogue/figure/rig/limbGoal';
import { lerp } from '@catalogue/figure/space/vector';
import { buildTimeline } from '@catalogue/figure/timeline/timeline';
import { advancedPushUpMotions } from '@catalogue/motions/conditioning/push/advancedPushUp';
import { goodMorningMotions } from '@catalogue/motions/lower/hinges/goodMorning';

const MAX_STRAIGHT_FLEXION_DEG = 35;
const motions = { ...advancedPushUpMotions, ...goodMorningMotions };

/** The flexion of `limb` midway through each move that starts and ends with it straight. */
const measureMidMoveFlexions = (exerciseId: string, limb: LimbName) => {
    const { spans, instantAt } = buildTimeline(motions[exerciseId]!);
    return spans
        .filter(({ from, to }) =>
            [from, to].every(({ skeleton }) => skeleton[limb].flexion < MAX_STRAIGHT_FLEXION_DEG),
        )
        .map(({ leaveS, endS }) => instantAt(lerp(leaveS, endS, 0.5)).skeleton[limb].flexion);
};

test.each([
    ['hindu-push-up', 'leftLeg'],
    ['archer-push-up', 'leftArm'],
    ['side-to-side-push-up', 'leftArm'],
    ['push-up-with-rotation', 'leftArm'],
    ['smith-machine-good-morning', 'leftLeg'],
] as const)('%s keeps a straight %s straight between keys', (exerciseId, limb) => {
    const flexions = measureMidMoveFlexions(exerciseId, limb);
    expect(flexions).not.toEqual([]);
    expect(Math.max(...flexions)).toBeLessThan(MAX_STRAIGHT_FLEXION_DEG);
});
