import type { Vec } from '../space/vector';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** In the trunk's own axes: `up` is toward the head and `forward` is where the chest faces. */
export type Heading = 'forward' | 'back' | 'up' | 'down' | 'in' | 'out' | Vec;

/**
 * What a target is measured from. `chest` (midway between the shoulders), `hips` and `head` turn
 * with that part; `shoulders` travels with the chest but keeps the world's axes.
 */
export type Anchor = 'world' | 'chest' | 'shoulders' | 'hips' | 'head';

export type LimbPoint = 'Shoulder' | 'Elbow' | 'Hand' | 'Knee' | 'Ankle' | 'Heel' | 'Foot' | 'Toes';
export type PairedPoint = 'elbows' | 'hands' | 'knees' | 'ankles' | 'heels' | 'feet' | 'toes';
export type Landmark = 'hips' | 'shoulders' | 'head' | PairedPoint | `${Side}${LimbPoint}`;

export interface Contact {
    /** Means to glide to and from this place: on sliders, on a pedal, along a bar. */
    slides?: boolean;
}

interface Girdle extends Contact {
    /** Centimetres that the shoulder rises; negative presses it down. */
    shrug?: number;
    /** Centimetres that the shoulder moves forward; negative squeezes the blades together. */
    protract?: number;
}

export interface HandShape {
    /** Thumbs in, thumbs out, or palms in; or the forearm's pronation in degrees. */
    grip?: 'overhand' | 'underhand' | 'neutral' | number;
    /** Where the palm faces, in place of `grip`. */
    palmTo?: Heading;
    /** Flexion toward the palm; negative extends. */
    wrist?: number;
    /** Radial deviation, toward the thumb; negative is ulnar. Needs a numeric `grip` or none. */
    deviation?: number;
    /** Closes an empty hand. A hand closes by itself around a handle. */
    isFist?: boolean;
}

export interface Swing {
    /** Away from the midline, after the forward swing. */
    out?: number;
    /** External rotation of the upper bone; negative is internal. */
    rotate?: number;
    /** Measures the swing from straight down in the world instead of along the trunk. */
    isPlumb?: boolean;
}

export interface Surface extends Contact {
    /** Toes or fingers turned out from the world's forward. */
    turn?: number;
    /** The surface rises ahead: 90 is a wall in front, 180 a ceiling. */
    slope?: number;
    /** Rolled onto the outer edge. */
    edge?: number;
}

export interface ArmAngles extends Girdle, HandShape, Swing {
    /** 0 by the side, 90 level, 180 overhead; negative is behind. */
    raise: number;
    /** Which way it rises: 0 forward, 90 sideways, negative across the body. */
    plane?: number;
    elbow?: number;
    /** Keeps the fist this far from the midline, as a bar or a shared handle does. */
    handOut?: number;
}

export interface ArmReach extends Girdle, HandShape {
    /** The middle of the fist. */
    hand: Vec;
    from?: Anchor;
    elbowTo?: Heading;
    /** The handle cannot move, so it draws the body in when it is out of reach. */
    isFixed?: boolean;
}

export interface ArmPlant extends Girdle, Surface {
    /** The middle of an open palm on a surface. */
    palm: Vec;
    elbowTo?: Heading;
}

export interface LegAngles extends Contact, Swing {
    /** Flexion; negative is behind. */
    hip: number;
    knee?: number;
    /** Toes pointed; negative pulls them up. */
    point?: number;
    /** Sole turned inward. */
    invert?: number;
}

export interface LegReach extends Contact {
    ankle: Vec;
    from?: Anchor;
    kneeTo?: Heading;
    point?: number;
    invert?: number;
}

export interface LegPlant extends Surface {
    /** The middle of the sole when it lies flat on its surface. */
    foot: Vec;
    /** Heel raised about the ball of the foot; negative lifts the toes about the heel. */
    heel?: number;
    kneeTo?: Heading;
}

export type Arm = ArmAngles | ArmReach | ArmPlant;
export type Leg = LegAngles | LegReach | LegPlant;

export interface TrunkAngles {
    /** The whole body about the vertical, to its right. */
    turn: number;
    /** The whole body sideways, to its right. */
    tilt: number;
    /** The pelvis forward: 90 is face down with the head ahead, -90 face up with it behind. */
    lean: number;
    /** The whole body about its own length, to its right. */
    roll: number;
    /** The spine rounded; negative arches it. */
    bend: number;
    sideBend: number;
    twist: number;
    /** Chin to chest; negative looks up. */
    nod: number;
    /** The neck forward under a level head; negative retracts it. */
    headGlide: number;
    headTilt: number;
    look: number;
}

/** Angles are in degrees and lengths in centimetres. */
export interface Pose extends Partial<TrunkAngles> {
    /** Where the pinned landmark is. */
    at: Vec;
    /** The hips unless given. A pinned limb is posed by angles or from the body. */
    pin?: Landmark;
    /** Adjusts `lean` until this second landmark is at this height. */
    level?: readonly [Landmark, number];
    arms?: Arm;
    leftArm?: Arm;
    rightArm?: Arm;
    legs?: Leg;
    leftLeg?: Leg;
    rightLeg?: Leg;
    /** Where a loose object is. It is between the hands unless given. */
    loose?: Vec;
    /** A free number that is interpolated for props to read. */
    dial?: number;
    /** How far the abdominal wall expands; negative draws it in. */
    abdomenCm?: number;
}
