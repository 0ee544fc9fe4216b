import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { sourceOfBlob } from '@src/core/bytes';
import { QUESTIONS, type Answers, type Topic } from '@src/core/imports/conventions';
import { readTable } from '@src/core/imports/table';
import { HEADER_BYTES, isContainer } from '@src/core/packages/header';
import { orRefusal } from '@src/core/transfer/refusal';
import { openDatabase } from '@src/db/database';
import { translatorFor } from '@src/i18n/translator';
import { createLogImportService } from '@src/services/transfer/logImports';
import { openTestSqlite } from '@test/support/sqlite';

const FLAGS: Record<Topic, string> = {
    weightUnit: 'unit',
    dateOrder: 'dates',
    decimalMark: 'decimal',
    distanceUnit: 'distance',
};
const TOPICS = Object.keys(FLAGS) as Topic[];

const { t } = translatorFor('en');

const usageOf = (topic: Topic) => `--${FLAGS[topic]} ${QUESTIONS[topic].join('|')}`;

const readArguments = (args: string[]) => {
    const options = Object.fromEntries(
        TOPICS.map((topic) => [FLAGS[topic], { type: 'string' as const }]),
    );
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    const given = TOPICS.flatMap((topic) => {
        const answer = values[FLAGS[topic]]?.toLowerCase();
        const option = [...QUESTIONS[topic]].find((name) => name.toLowerCase() === answer);
        if (answer !== undefined && !option) throw new Error(`Use ${usageOf(topic)}.`);
        return option ? [[topic, option]] : [];
    });
    const [file] = positionals;
    if (!file || positionals.length > 1) {
        throw new Error(`Usage: inspect import FILE [${TOPICS.map(usageOf).join('] [')}]`);
    }
    // No figure printed here depends on the unit of distance.
    return { file, answers: { distanceUnit: 'km', ...Object.fromEntries(given) } as Answers };
};

const emptyPhone = async () => {
    const database = await openDatabase(openTestSqlite());
    const packs = path.join(__dirname, '../../assets/packs');
    return createLogImportService({
        database,
        change: (job) => database.write((db) => job({ db, now: Date.now() })),
        newId: randomUUID,
        packs: {
            read: async (name) =>
                JSON.parse(await readFile(`${packs}/${name}.pack`, 'utf8')) as unknown,
            prefetch: () => Promise.resolve(),
        },
    });
};

/** Imports a CSV file into an empty database in memory, as the app would. */
export const inspect = async (args: string[]) => {
    const { file, answers } = readArguments(args);
    // npm runs scripts in the project's root, and keeps the caller's folder here.
    const fullPath = path.resolve(String(process.env.INIT_CWD ?? ''), file);
    if (!(await stat(fullPath)).isFile()) throw new Error(`${file} is not a file.`);
    const source = sourceOfBlob(await openAsBlob(fullPath));
    if (isContainer(await source.read(0, HEADER_BYTES))) {
        throw new Error('This is a package or a backup, not a CSV file. Open it in the app.');
    }

    const importer = await emptyPhone();
    const result = await orRefusal(async () => {
        const plan = await importer.plan(await readTable(source), answers);
        const open = plan.questions
            .filter(({ topic }) => !answers[topic])
            .map(
                ({ topic, example }) =>
                    `${t(`transfer.question.${topic}.why`, { example })} Answer with ${usageOf(topic)}.`,
            );
        if (open.length > 0) throw new Error(open.join('\n'));
        const [first] = plan.skipped;
        if (first && plan.workouts.length + plan.meals.length + plan.weighIns.length === 0) {
            throw new Error(
                `No row can be imported. Row ${first.row}: ${t(`transfer.skipped.${first.reason}`)}.`,
            );
        }
        return importer.apply({ plan, choices: {} });
    });
    if (result.status === 'imported') return result.summary;
    throw new Error(t(`transfer.refusal.${result.reason}`, { row: result.row }));
};
