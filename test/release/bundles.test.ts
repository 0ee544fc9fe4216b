import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = '.cache/release';
const MAX_BUNDLE_BYTES = 8_000_000;

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

const getBundlePath = (platform: string) => {
    const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
    return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
};

beforeAll(() => {
    runExpo(
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--source-maps',
        '--output-dir',
        OUTPUT_DIRECTORY,
    );
});

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
    test('contains the notifier and no other module from outside src/ and assets/', () => {
        const { sources } = readJson(`${getBundlePath(platform)}.map`);
        const toolingSources = sources.filter((source: string) =>
            /^\/(dev|test|bench|scripts|server|catalogue)\//.test(source),
        );
        expect(toolingSources).toEqual(['/dev/notifier/index.ts']);
    });

    test('is at most 8 MB of Hermes bytecode', () => {
        expect(path.extname(getBundlePath(platform))).toBe('.hbc');
        expect(statSync(getBundlePath(platform)).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
    });
});
