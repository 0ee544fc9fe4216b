import { uniqBy } from 'es-toolkit';
import { landmarkOf } from '../rig/skeleton';
import { sampleMoves, type Scene, type Snapshot } from '../scene';
import { canPin } from '../timeline/commonTerms';
import type { SolvedKey } from '../timeline/move';
import {
    barThroughBodyFaults,
    bodyFloorFaults,
    gripFaults,
    propFloorFaults,
    reachFaults,
    slideFaults,
} from './contacts';
import { findPenetrationFaults } from './penetration';
import { rangeFaults, type Fault } from './ranges';

const SHORTEST_LOOP_S = 0.3;
const LONGEST_LOOP_S = 12;

const keyFaults = (solved: SolvedKey): Fault[] => {
    const { pin = 'hips', level } = solved.key;
    const circular = [pin, level?.[0] ?? pin].find((landmark) => !canPin(landmark, solved));
    if (circular)
        return [
            {
                kind: `${circular} cannot place the body`,
                detail: 'its limb has a target in the world',
            },
        ];
    if (!level) return [];
    const heightCm = landmarkOf(solved.skeleton, level[0])[1];
    return Math.abs(heightCm - level[1]) < 4
        ? []
        : [
              {
                  kind: `${level[0]} cannot be levelled`,
                  detail: `${heightCm.toFixed(0)} cm high, not ${level[1]}`,
              },
          ];
};

const snapshotFaults = (snapshot: Snapshot) => [
    ...rangeFaults(snapshot.instant.skeleton),
    ...bodyFloorFaults(snapshot),
    ...propFloorFaults(snapshot.shapes),
    ...reachFaults(snapshot),
    ...barThroughBodyFaults(snapshot),
];

const located = (where: string, faults: Fault[]) => faults.map((fault) => ({ ...fault, where }));

/** What is physically wrong with a scene, in words. Keys are counted from 0. */
export const findFaults = (scene: Scene, moves = sampleMoves(scene)): string[] => {
    const { spans, durationS } = scene.timeline;
    const atKeys = spans.flatMap(({ from }, index) =>
        located(`key ${index}`, [
            ...keyFaults(from),
            ...(moves[index] ?? [])
                .slice(0, 1)
                .flatMap((snapshot) => [
                    ...snapshotFaults(snapshot),
                    ...findPenetrationFaults(snapshot, scene.furniture),
                ]),
        ]),
    );
    const onTheWay = spans.flatMap((span, index) => {
        const samples = moves[index] ?? [];
        const move = [...samples, moves[index + 1]?.[0] ?? scene.snapshotAt(durationS)];
        return located(`after key ${index}`, [
            ...samples.slice(1).flatMap(snapshotFaults),
            ...slideFaults(span, move),
            ...gripFaults(span, move, scene.furniture),
        ]);
    });
    const isWatchable = durationS >= SHORTEST_LOOP_S && durationS <= LONGEST_LOOP_S;
    const overall = located('scene', [
        ...propFloorFaults(scene.furniture),
        ...(isWatchable
            ? []
            : [
                  {
                      kind: `the loop lasts ${durationS.toFixed(1)} s`,
                      detail: `not ${SHORTEST_LOOP_S} to ${LONGEST_LOOP_S}`,
                  },
              ]),
    ]);
    return uniqBy([...atKeys, ...onTheWay, ...overall], ({ kind }) =>
        kind.replace(/left|right/, ''),
    ).map(({ where, kind, detail }) => `${where}: ${kind} (${detail})`);
};
