import { createCanvas, Path2D } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';
import { colorsFor } from '@src/theme/colors';
import { LOGO } from '@src/theme/logo';

const { accent, onAccent, onMedia } = colorsFor('light', 'bronze');

const IMAGES: Record<string, { size: number; share: number; ink: string; ground?: string }> = {
    icon: { size: 1024, share: 0.72, ink: onAccent, ground: accent },
    'adaptive-icon': { size: 1024, share: 0.5, ink: onAccent },
    splash: { size: 512, share: 0.8, ink: accent },
    favicon: { size: 64, share: 0.86, ink: onAccent, ground: accent },
    'notification-icon': { size: 96, share: 1, ink: onMedia },
};

for (const [name, { size, share, ink, ground }] of Object.entries(IMAGES)) {
    const canvas = createCanvas(size, size);
    const pen = canvas.getContext('2d');
    pen.fillStyle = ground ?? 'transparent';
    pen.fillRect(0, 0, size, size);

    pen.translate(size / 2, size / 2);
    pen.scale((size * share) / 100, (size * share) / 100);
    pen.rotate((LOGO.tiltDeg * Math.PI) / 180);
    pen.translate(-50, -52);
    pen.fillStyle = pen.strokeStyle = ink;
    pen.lineCap = 'round';
    for (const path of LOGO.fills) pen.fill(new Path2D(path));
    pen.lineWidth = LOGO.strokeWidth;
    for (const path of LOGO.strokes) pen.stroke(new Path2D(path));
    pen.lineWidth = LOGO.chimeWidth;
    for (const path of LOGO.chimes) pen.stroke(new Path2D(path));

    writeFileSync(`assets/images/${name}.png`, canvas.toBuffer('image/png'));
}
