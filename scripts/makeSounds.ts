import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

/** A small bell's partials: ratio to the struck note, loudness, and how fast each dies. */
const PARTIALS = [
    [1, 0.55, 4],
    [2, 0.22, 6],
    [2.4, 0.12, 9],
    [3, 0.08, 12],
] as const;

const tone = (hz: number, t: number) => Math.sin(2 * Math.PI * hz * t);

const bell = (hz: number, t: number) =>
    t < 0
        ? 0
        : PARTIALS.reduce(
              (sum, [ratio, level, decay]) =>
                  sum + level * Math.exp(-decay * t) * tone(hz * ratio, t),
              0,
          );

const peal = (notes: number[], gapS: number) => (t: number) =>
    0.7 * notes.reduce((sum, hz, strike) => sum + bell(hz, t - strike * gapS), 0);

const write = (name: string, lengthS: number, wave: (t: number) => number, rate = 22_050) => {
    const samples = Int16Array.from({ length: lengthS * rate }, (_, sample) => {
        const t = sample / rate;
        const fade = Math.min(1, t / 0.003, (lengthS - t) / 0.04);
        return 32_767 * Math.tanh(wave(t)) * fade;
    });
    const file = new WaveFile();
    file.fromScratch(1, rate, '16', samples);
    writeFileSync(`assets/sounds/${name}.wav`, file.toBuffer());
};

write('count', 0.14, (t) => 0.8 * tone(988, t) + 0.15 * tone(1976, t));
write('phase_bell', 0.9, peal([1319, 1319], 0.14));
write('rest', 0.9, peal([988, 659], 0.16));
write('finish', 1.8, peal([1319, 1175, 988, 784, 1319, 1568], 0.16));
// Below hearing, but not digital silence, which a system may treat as nothing playing.
write('hush', 60, (t) => 0.0002 * tone(20, t), 8000);
