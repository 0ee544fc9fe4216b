import { demonstrations } from '@catalogue/demonstrations';
import { encodeClip } from '@catalogue/figure/encode/clip';
import { encodePoster } from '@catalogue/figure/encode/poster';
import { fingerprintScene } from '@catalogue/figure/fingerprint';
import { buildScene } from '@catalogue/figure/scene';
import { once } from 'es-toolkit';
import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ENCODERS = { mp4: encodeClip, jpg: encodePoster };

export interface ClipRequest {
    exerciseId: string;
    format: keyof typeof ENCODERS;
}

/** A change to the figure, the lighting or the encoder invalidates every file. */
const hashRendererSource = once(() => {
    const directory = path.dirname(require.resolve('@catalogue/figure/scene'));
    const hash = createHash('sha256');
    for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort())
        if (name.endsWith('.ts')) hash.update(readFileSync(path.join(directory, name)));
    return hash.digest('hex');
});

const getDemonstration = (exerciseId: string) => {
    const demonstration = demonstrations.get(exerciseId);
    if (!demonstration) throw new Error(`exerciseId "${exerciseId}" has no motion.`);
    return demonstration;
};

export const listExerciseIds = () => new Set(demonstrations.keys());

/** Hashes every input of the exercise's clip and poster. */
export const hashContent = (exerciseId: string) => {
    const demonstration = getDemonstration(exerciseId);
    // Props may be functions, which JSON omits. The fingerprint covers their output.
    const fingerprint = fingerprintScene(buildScene(demonstration.motion));
    const content = JSON.stringify([hashRendererSource(), demonstration, fingerprint]);
    return createHash('sha256').update(content).digest('hex').slice(0, 16);
};

/** Writes `filePath` atomically, so that several servers can share a directory. */
export const renderFile = async ({
    exerciseId,
    format,
    filePath,
}: ClipRequest & { filePath: string }) => {
    const demonstration = getDemonstration(exerciseId);
    const bytes = await ENCODERS[format](buildScene(demonstration.motion), demonstration);
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
};
