import { fingerprintScene } from '@catalogue/figure/fingerprint';
import type { WorkedMuscles } from '@catalogue/figure/render/tints';
import { buildScene, type Scene } from '@catalogue/figure/scene';
import { once } from 'es-toolkit';
import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadDemonstration } from './clipIndex';

type Encoder = (scene: Scene, muscles: WorkedMuscles) => Uint8Array | Promise<Uint8Array>;

export interface RenderRequest {
    exerciseId: string;
    filePath: string;
}

/** A change to the figure, the lighting or the encoder invalidates every file. */
const hashRendererSource = once(() => {
    const directory = path.dirname(require.resolve('@catalogue/figure/scene'));
    const hash = createHash('sha256');
    for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort())
        if (name.endsWith('.ts')) hash.update(readFileSync(path.join(directory, name)));
    return hash.digest('hex');
});

/** Hashes every input of the exercise's clip and poster. */
export const hashContent = (exerciseId: string) => {
    const demonstration = loadDemonstration(exerciseId);
    // Props may be functions, which JSON omits. The fingerprint covers their output.
    const fingerprint = fingerprintScene(buildScene(demonstration.motion));
    const content = JSON.stringify([hashRendererSource(), demonstration, fingerprint]);
    return createHash('sha256').update(content).digest('hex').slice(0, 16);
};

/** The task writes `filePath` atomically, so that several servers can share a directory. */
export const createRenderTask =
    (encode: Encoder) =>
    async ({ exerciseId, filePath }: RenderRequest) => {
        const demonstration = loadDemonstration(exerciseId);
        const bytes = await encode(buildScene(demonstration.motion), demonstration);
        const temporaryPath = `${filePath}.${randomUUID()}`;
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(temporaryPath, bytes);
        await rename(temporaryPath, filePath);
    };
