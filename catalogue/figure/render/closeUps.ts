import type { CloseUp, Motion } from '../motion';
import type { Blob } from '../props/measure';
import type { Body, BodySide } from '../rig/body';
import { partsOf } from '../scene';

const getForearmParts = ({ elbow, hand }: BodySide): Blob[] => [
    { centre: elbow, radius: 16 },
    { centre: hand, radius: 26 },
];

const getLowerLegParts = ({ knee, ankle, toes }: BodySide): Blob[] => [
    { centre: knee, radius: 18 },
    { centre: ankle, radius: 18 },
    { centre: toes.origin, radius: 18 },
];

/** Each radius includes enough of the surroundings to show the posture and the implement. */
const CLOSE_UP_PARTS: Record<CloseUp, (body: Body) => Blob[]> = {
    neck: ({ head, ribs, left, right }) => [
        { centre: head.origin, radius: 24 },
        { centre: ribs.origin, radius: 10 },
        ...[left, right].map(({ elbow }) => ({ centre: elbow, radius: 6 })),
    ],
    upperBody: ({ head, hips, left, right }) => [
        { centre: head.origin, radius: 14 },
        { centre: hips.origin, radius: 16 },
        ...[left, right].flatMap(({ elbow, hand }) => [
            { centre: elbow, radius: 6 },
            { centre: hand, radius: 11 },
        ]),
    ],
    forearms: ({ left, right }) => [left, right].flatMap(getForearmParts),
    rightHand: ({ right }) => [
        { centre: right.elbow, radius: 8 },
        { centre: right.hand, radius: 18 },
    ],
    lowerLegs: ({ left, right }) => [left, right].flatMap(getLowerLegParts),
};

/** The spheres that the camera must keep in frame: those of `closeUp`, or else the whole figure. */
export const getFramedParts = ({ closeUp }: Motion, body: Body): Blob[] =>
    closeUp ? CLOSE_UP_PARTS[closeUp](body) : partsOf(body);
