import type { Demonstration } from '@catalogue/demonstrations';
import { copyToCanvas } from '@catalogue/figure/encode/poster';
import { createPainter } from '@catalogue/figure/render/painter';
import { buildScene, partsOf, type BodyPart, type Scene } from '@catalogue/figure/scene';
import { distance } from '@catalogue/figure/space/vector';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { difference, intersection, orderBy, sum, sumBy, zipWith } from 'es-toolkit';

const FONT = '@expo-google-fonts/bricolage-grotesque/500Medium/BricolageGrotesque_500Medium.ttf';
const LABEL_PX = 22;
const GAP_PX = 4;

/** Rounded to centimetres, so that a repeated pose ties and its first occurrence is selected. */
const measurePoseDistance = (parts: BodyPart[], otherParts: BodyPart[]) =>
    Math.round(
        sum(
            zipWith(parts, otherParts, (part, otherPart) =>
                distance(part.centre, otherPart.centre),
            ),
        ),
    );

/** Selects the keys that differ most, since evenly spaced keys can skip a catch or an apex. */
const selectFrameTimes = ({ timeline: { spans, bodyAt } }: Scene, maxFrameCount: number) => {
    const [first] = spans;
    if (first && spans.length === 2) return [0, (first.leaveS + first.endS) / 2, first.endS];
    const isCycle = spans.every(({ from }) => from.key.flows);
    const frameCount = Math.min(isCycle ? maxFrameCount - 3 : maxFrameCount, spans.length);

    const keys = spans.map(({ arriveS }) => ({ timeS: arriveS, parts: partsOf(bodyAt(arriveS)) }));
    const selectedKeys = keys.slice(0, 1);
    while (selectedKeys.length < frameCount) {
        const candidates = orderBy(
            difference(keys, selectedKeys),
            [
                ({ parts }) =>
                    Math.min(...selectedKeys.map((key) => measurePoseDistance(parts, key.parts))),
            ],
            ['desc'],
        );
        selectedKeys.push(...candidates.slice(0, 1));
    }
    return intersection(keys, selectedKeys).map(({ timeS }) => timeS);
};

const drawStrip = (demonstration: Demonstration, sizePx: number, maxFrameCount: number) => {
    const scene = buildScene(demonstration.motion);
    const { paint, usedWidth } = createPainter(scene, demonstration, sizePx);
    const times = selectFrameTimes(scene, maxFrameCount);
    const framePx = Math.round(sizePx * Math.max(0.45, usedWidth));
    const cropPx = Math.floor((sizePx - framePx) / 2);
    const strip = createCanvas(framePx * times.length, sizePx + LABEL_PX);
    const context = strip.getContext('2d');
    context.fillRect(0, 0, strip.width, LABEL_PX);
    times.forEach((timeS, index) => {
        const frame = copyToCanvas(paint(timeS), sizePx);
        context.drawImage(
            frame,
            cropPx,
            0,
            framePx,
            sizePx,
            index * framePx,
            LABEL_PX,
            framePx,
            sizePx,
        );
    });
    context.font = '17px Label';
    context.fillStyle = 'white';
    context.fillText(
        `${demonstration.id}  ${scene.timeline.durationS.toFixed(1)} s`,
        4,
        17,
        strip.width - 8,
    );
    return strip;
};

/** A PNG with a labelled strip of key frames for each exercise. Fewer exercises are drawn larger. */
export const drawContactSheet = (demonstrations: readonly Demonstration[]) => {
    GlobalFonts.registerFromPath(require.resolve(FONT), 'Label');
    const [sizePx, maxFrameCount] =
        demonstrations.length <= 4 ? [400, 12] : demonstrations.length <= 12 ? [264, 8] : [200, 6];
    const strips = demonstrations.map((demonstration) =>
        drawStrip(demonstration, sizePx, maxFrameCount),
    );
    const rowPx = sizePx + LABEL_PX + GAP_PX;
    const area = sumBy(strips, ({ width }) => width * rowPx);
    const widthPx = Math.max(Math.sqrt(1.5 * area), ...strips.map(({ width }) => width));

    const rowEnds: number[] = [];
    const placements = strips.map((strip) => {
        const fittingRowIndex = rowEnds.findIndex((end) => end + strip.width <= widthPx);
        const row = fittingRowIndex < 0 ? rowEnds.length : fittingRowIndex;
        const x = rowEnds[row] ?? 0;
        rowEnds[row] = x + strip.width + GAP_PX;
        return { strip, x, y: row * rowPx };
    });
    const sheet = createCanvas(Math.max(...rowEnds), rowEnds.length * rowPx);
    const context = sheet.getContext('2d');
    context.fillStyle = '#3a3a40';
    context.fillRect(0, 0, sheet.width, sheet.height);
    for (const placement of placements)
        context.drawImage(placement.strip, placement.x, placement.y);
    return sheet.encode('png');
};
