import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const WIDTH = 640;
const HEIGHT = 480;
const BAR_PX = 4;
const BARS_FROM_ROW = 140;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** Each digit's bars in the left half at odd parity. The other two sets derive from these. */
const ODD = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(
    ' ',
);
/** The first digit has no bars: it chooses which of the next six have even parity. */
const PARITIES = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');

const rightBars = (digit: number) => [...ODD[digit]].map((bar) => (bar === '1' ? '0' : '1'));

const barsOf = (ean13: string) => {
    const [first, ...digits] = [...ean13].map(Number);
    const left = digits
        .slice(0, 6)
        .map((digit, at) =>
            PARITIES[first][at] === '1' ? rightBars(digit).reverse().join('') : ODD[digit],
        );
    return `101${left.join('')}01010${digits.slice(6).flatMap(rightBars).join('')}101`;
};

/** Writes a film of an EAN-13 for Chromium's fake camera, and returns its path. */
export const writeBarcodeVideo = (ean13: string) => {
    const bars = barsOf(ean13);
    const margin = (WIDTH - bars.length * BAR_PX) / 2;
    const row = Buffer.from(
        Array.from({ length: WIDTH }, (_, x) =>
            bars[Math.floor((x - margin) / BAR_PX)] === '1' ? BLACK : WHITE,
        ),
    );
    const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
    brightness.fill(row, BARS_FROM_ROW * WIDTH, (HEIGHT - BARS_FROM_ROW) * WIDTH);
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR);

    // Renamed into place, because another worker's browser may be reading it.
    const file = path.resolve(__dirname, `../../.cache/barcode-${ean13}.y4m`);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(`${file}.${process.pid}`, Buffer.concat([header, brightness, colour]));
    renameSync(`${file}.${process.pid}`, file);
    return file;
};
