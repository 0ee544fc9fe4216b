import { demonstrations, type Demonstration } from '@catalogue/demonstrations';
import { catalogueEntries } from '@catalogue/exercises/entries';
import { findFaults } from '@catalogue/figure/checks/faults';
import { fingerprintScene } from '@catalogue/figure/fingerprint';
import { buildScene, sampleMoves } from '@catalogue/figure/scene';
import { uniq } from 'es-toolkit';

const idsNamed = (name: string) => {
    if (catalogueEntries.some(({ id }) => id === name)) return [name];
    const family = catalogueEntries.filter(
        ({ familyId }) => familyId === name.replace(/^family:/, ''),
    );
    if (family.length === 0) throw new Error(`No exercise or family has the id "${name}".`);
    return family.map(({ id }) => id);
};

/** Takes exercise ids and family ids. `family:ID` means the family where an exercise shares its id. */
export const chooseDemonstrations = (names: readonly string[]) => {
    const ids = uniq(names.flatMap(idsNamed));
    return {
        chosen: ids.flatMap((id) => demonstrations.get(id) ?? []),
        withoutMotion: ids.filter((id) => !demonstrations.has(id)),
    };
};

export const faultsById = (chosen: readonly Demonstration[]) => {
    const firstWith = new Map<string, string>();
    const faults = chosen.map(({ id, motion }) => {
        const scene = buildScene(motion);
        const moves = sampleMoves(scene);
        const fingerprint = fingerprintScene(scene, moves);
        const twin = firstWith.get(fingerprint);
        firstWith.set(fingerprint, twin ?? id);
        return [
            id,
            [...findFaults(scene, moves), ...(twin ? [`scene: the same as ${twin}`] : [])],
        ] as const;
    });
    return Object.fromEntries(faults.filter(([, found]) => found.length > 0));
};
