import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { looks: { type: 'string', default: 'phone,small' }, tours: { type: 'string' } },
});

const [folder] = positionals;
if (!folder) {
    console.error(
        'Usage: npm run screenshots -- DIR [--looks phone,dark,small,smallLight,largeText,tablet] [--tours NAME,...]',
    );
    process.exit(1);
}

const request = {
    folder: path.resolve(folder),
    looks: values.looks.split(','),
    tours: values.tours?.split(','),
};
const { status } = spawnSync('npx', ['playwright', 'test', '-c', 'test/screenshots'], {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOTS: JSON.stringify(request) },
});
process.exitCode = status ?? 1;
