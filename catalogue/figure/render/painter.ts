import type { Shape } from '../props/shapes';
import { SIDES } from '../rig/pose';
import { sampleMoves, type Scene } from '../scene';
import { displaceAbdomen } from '../skin/abdomen';
import { deformSkin } from '../skin/deform';
import { handShapes } from '../skin/hands';
import { skinOf } from '../skin/skin';
import { frameScene } from './camera';
import { paintFloor, paintLayers, SAMPLES } from './compose';
import { createFloor } from './floor';
import { createLighting } from './light';
import { FINISHES, SKIN } from './palette';
import { clearLayer, createLayer, rasterise, type Layer } from './raster';
import { tessellate } from './tessellate';
import { calculateTints, type WorkedMuscles } from './tints';

const FINE_FROM_PX = 400;
const FINE_CELL_CM = 1.25;
const COARSE_CELL_CM = 1.7;

/**
 * Draws a scene at any time as square RGBA pixels, which the next drawing overwrites.
 * The size is a multiple of 8.
 */
export const createPainter = (scene: Scene, muscles: WorkedMuscles, sizePx: number) => {
    const camera = frameScene(scene, sampleMoves(scene).flat());
    const samples = sizePx * SAMPLES;
    const light = createLighting(camera, samples);
    const floor = createFloor(
        camera,
        sizePx,
        scene.timeline.bodyAt(0).hips.origin,
        scene.motion.travel,
    );
    const layers = {
        figure: createLayer(samples),
        held: createLayer(samples),
        furniture: createLayer(samples),
    };
    const pixels = new Int32Array(sizePx * sizePx);

    const skin = skinOf(sizePx >= FINE_FROM_PX ? FINE_CELL_CM : COARSE_CELL_CM);
    const tints = calculateTints(skin, muscles);
    const posed = {
        positions: skin.positions.slice(),
        normals: skin.normals.slice(),
        triangles: skin.triangles,
    };

    const drawProp = (layer: Layer, shape: Shape) => {
        const surface = tessellate(shape);
        const finish = FINISHES[shape.material];
        rasterise(layer, light(surface, finish), surface.triangles, finish.cover);
        if (shape.material !== 'wall') floor.cast(surface);
    };
    for (const shape of scene.furniture) drawProp(layers.furniture, shape);
    floor.keepShadows();

    const paint = (timeS: number) => {
        const { body, shapes } = scene.snapshotAt(timeS);
        deformSkin(skin, body, posed);
        displaceAbdomen(posed, body);
        rasterise(layers.figure, light(posed, SKIN, tints), posed.triangles, 1);
        floor.castPoints(posed);
        const props = [...scene.furniture, ...shapes];
        for (const surface of SIDES.flatMap((side) => handShapes(body[side], props)).map(
            tessellate,
        ))
            rasterise(layers.figure, light(surface, SKIN), surface.triangles, 1);
        for (const shape of shapes) drawProp(layers.held, shape);

        paintFloor(pixels, sizePx, floor.takeLight(body.phase));
        paintLayers(pixels, layers);
        clearLayer(layers.figure);
        clearLayer(layers.held);
        return pixels;
    };
    return { paint, usedWidth: camera.usedWidth };
};
