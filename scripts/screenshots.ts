import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LOOKS } from '../test/screenshots/looks';

const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
        looks: { type: 'string', default: 'phone,small' },
        tours: { type: 'string' },
        scrolls: { type: 'string', default: '3' },
    },
});

const [outputDirectory] = positionals;
const looks = values.looks.split(',');
const maxScrollCount = Number(values.scrolls);
if (
    !outputDirectory ||
    !looks.every((look) => look in LOOKS) ||
    !Number.isInteger(maxScrollCount)
) {
    console.error(
        `Usage: npm run screenshots -- DIR [--looks ${Object.keys(LOOKS).join()}] [--tours NAME,...] [--scrolls COUNT]`,
    );
    process.exit(1);
}

const request = {
    outputDirectory: path.resolve(outputDirectory),
    looks,
    tours: values.tours?.split(','),
    maxScrollCount,
};
const { status } = spawnSync('npx', ['playwright', 'test', '-c', 'test/screenshots'], {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOTS: JSON.stringify(request) },
});
process.exitCode = status ?? 1;
