import { execFileSync } from 'node:child_process';

export const runExpo = (...args: string[]): string =>
    execFileSync('npm', ['run', '-s', 'expo', '--', ...args], {
        encoding: 'utf8',
        // Jest sets NODE_ENV to "test", which changes Babel's output.
        env: { ...process.env, NODE_ENV: 'production' },
    });
