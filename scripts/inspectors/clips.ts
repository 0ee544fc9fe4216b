import { writeFile } from 'node:fs/promises';
import { drawContactSheet } from '../clips/contactSheet';
import { chooseDemonstrations, faultsById } from '../clips/review';

export const inspect = async ([sheet, ...names]: string[]) => {
    if (!sheet?.endsWith('.png') || names.length === 0)
        throw new Error('Usage: inspect clips OUT.png ID...');
    const { chosen, withoutMotion } = chooseDemonstrations(names);
    if (chosen.length === 0) throw new Error(`No motion for ${withoutMotion.join(', ')}.`);
    await writeFile(sheet, await drawContactSheet(chosen));
    return { sheet, drawn: chosen.length, withoutMotion, faults: faultsById(chosen) };
};
