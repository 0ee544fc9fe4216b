import { readdirSync } from 'node:fs';
import path from 'node:path';

interface Command {
    /** Returns what to print as JSON, or throws the reason for refusing. */
    inspect: (args: string[]) => unknown;
}

const folder = path.join(__dirname, 'inspectors');
const names = readdirSync(folder).map((file) => path.parse(file).name);

const main = async ([name = '', ...args]: string[]) => {
    if (!names.includes(name)) throw new Error(`Usage: inspect <${names.join('|')}> ARGS...`);
    const command = (await import(path.join(folder, `${name}.ts`))) as Command;
    console.log(JSON.stringify(await command.inspect(args), null, 2));
};

main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
