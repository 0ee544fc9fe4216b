import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** As in the `server` script of package.json. */
const NODE_FLAGS = ['--max-old-space-size=1024', '--import=tsx'];

/** Runs an entry point as a process of its own, with only the settings given. */
export const runEntry = (file: string, settings: Record<string, string>, args: string[] = []) => {
    const child = spawn(process.execPath, [...NODE_FLAGS, file, ...args], {
        env: { PATH: process.env.PATH, ...settings },
    });
    let output = '';
    const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
    const listening = new Promise<string>((resolve) => {
        for (const stream of [child.stdout, child.stderr]) {
            stream.on('data', (text) => {
                output += text;
                const url = /http:\/\/127\.0\.0\.1:\d+/.exec(text)?.[0];
                if (url) resolve(url);
            });
        }
    });

    return {
        pid: child.pid,
        ended,
        url: () => Promise.race([listening, ended.then(() => Promise.reject(new Error(output)))]),
        stop: (signal: NodeJS.Signals = 'SIGTERM') => {
            child.kill(signal);
            return ended;
        },
    };
};
