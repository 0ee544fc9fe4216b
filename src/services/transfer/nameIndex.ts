import type { NameIndex } from '@src/core/imports/names/match';
import type { Packs } from '@src/ports/packs';

export const readNameIndex = (packs: Packs) => packs.read('exercise-names') as Promise<NameIndex>;
