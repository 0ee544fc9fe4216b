import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface Packer {
    packs: () => Record<string, unknown>;
}

const packers = path.join(__dirname, 'packers');
const output = path.join(__dirname, '../assets/packs');

const main = async () => {
    mkdirSync(output, { recursive: true });
    for (const file of readdirSync(packers)) {
        const { packs } = (await import(path.join(packers, file))) as Packer;
        for (const [name, content] of Object.entries(packs())) {
            writeFileSync(path.join(output, `${name}.pack`), JSON.stringify(content));
        }
    }
};

void main();
