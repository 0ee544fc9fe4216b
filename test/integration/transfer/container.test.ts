import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { scriptSealer } from '@src/adapters/cipher/scriptSealer';
import type { Append } from '@src/core/bytes';
import { CHUNK_BYTES, TAG_BYTES, uint32 } from '@src/core/packages/chunks';
import { writeEntry } from '@src/core/packages/entries';
import { decodeHeader, encodeHeader, HEADER_BYTES, type Header } from '@src/core/packages/header';
import { CONTAINER_LIMITS } from '@src/core/packages/manifest';
import { writeContainer } from '@src/services/transfer/containers';
import { nodeCipher } from '@test/stand-ins/nodeCipher';
import { buildShareableRecords } from '@test/support/packageRecords';
import { anItem, aRoutine } from '@test/support/records';
import { createPhone, testPhone } from '@test/support/testPhone';
import {
    addOwnVideo,
    exportPackage,
    importFile,
    takeSnapshot,
    type Phone,
} from '@test/support/transfer';

let sender: Phone;
let protectedPackage: Uint8Array;

beforeAll(async () => {
    sender = await createPhone(buildShareableRecords());
    protectedPackage = await exportPackage(sender, { password: 'maçã' });
    await addOwnVideo(sender, 'custom-1', randomBytes(3.5 * CHUNK_BYTES));
});

const expectRefusal = async (file: Uint8Array, reason: string, password?: string) => {
    const recipient = await createPhone();
    const before = await takeSnapshot(recipient);
    expect(await importFile(recipient, file, { password })).toMatchObject({ reason });
    expect(await takeSnapshot(recipient)).toEqual(before);
};

/** Also recomputes the header checksum, so that only authentication can detect the edit. */
const editHeader = (file: Uint8Array, changes: Partial<Header>) => {
    const { header, proof } = decodeHeader(file.slice(0, HEADER_BYTES));
    return Buffer.concat([
        encodeHeader({ ...header, ...changes }, proof),
        file.subarray(HEADER_BYTES),
    ]);
};

const selectChunks = (file: Uint8Array, indexes: number[]) => {
    const getOffset = (index: number) => HEADER_BYTES + index * (CHUNK_BYTES + TAG_BYTES);
    const chunks = indexes.map((index) => file.subarray(getOffset(index), getOffset(index + 1)));
    return Buffer.concat([file.subarray(0, HEADER_BYTES), ...chunks]);
};

const buildRawPackage = async (writePayload: (append: Append) => Promise<void>) => {
    const { name } = await writeContainer(
        sender,
        { content: 'package', title: 'raw', password: null, watcher: {} },
        writePayload,
    );
    return sender.files.folders.outbox.get(name)!;
};

const buildPackageWithItem = (itemFields: object) => {
    const routines = [aRoutine({ items: [anItem(itemFields)] })];
    const manifest = { routines, mealPlans: [], customExercises: [], recipes: [], videos: [] };
    return buildRawPackage((append) => writeEntry(append, manifest, Infinity));
};

describe('passwords', () => {
    test('a protected package asks for its password', async () => {
        expect(await importFile(await createPhone(), protectedPackage)).toEqual({
            status: 'needsPassword',
        });
    });

    test('a wrong password is refused', () =>
        expectRefusal(protectedPackage, 'wrongPassword', 'maca'));

    test('decomposed accents and a trailing space do not change a password', async () => {
        const password = 'maçã '.normalize('NFD');
        expect(await importFile(await createPhone(), protectedPackage, { password })).toMatchObject(
            { status: 'adopted' },
        );
    });

    test('a corrupted salt is reported as damage, not as a wrong password', () => {
        const file = protectedPackage.slice();
        file[20] ^= 1;
        return expectRefusal(file, 'damaged', 'maçã');
    });
});

describe('integrity', () => {
    test('an edited header is refused', () =>
        expectRefusal(editHeader(protectedPackage, { noReshare: false }), 'wrongPassword', 'maçã'));

    test('an excessive round count is refused before key derivation', () =>
        expectRefusal(editHeader(protectedPackage, { rounds: 2 ** 31 }), 'damaged', 'maçã'));

    test.each([
        ['reordered', [0, 2, 1, 3]],
        ['repeated', [0, 1, 1, 3]],
        ['truncated at a boundary', [0, 1, 2]],
    ])('chunks that are %s are refused', async (_, indexes) =>
        expectRefusal(selectChunks(await exportPackage(sender), indexes), 'damaged'),
    );

    test('a routine with work 0 and rest 0 is refused', async () =>
        expectRefusal(await buildPackageWithItem({ workS: 0, shortRestS: 0 }), 'damaged'));

    test('a manifest above the size limit is refused by its length prefix', async () => {
        const file = await buildRawPackage((append) =>
            append(uint32(CONTAINER_LIMITS.manifestBytes + 1)),
        );
        await expectRefusal(file, 'packageTooLarge');
    });
});

describe('versions', () => {
    test('a newer format version asks for an update', () =>
        expectRefusal(editHeader(protectedPackage, { version: 2 }), 'newerVersion'));

    test('an exercise from a newer catalogue asks for an update', async () =>
        expectRefusal(await buildPackageWithItem({ exerciseId: 'future-lift' }), 'newerVersion'));

    test.each([
        ['OpenSSL', nodeCipher],
        ['the JavaScript cipher', { ...nodeCipher, sealerFor: async (key) => scriptSealer(key) }],
    ])('the version 1 package opens with %s', async (_, cipher) => {
        const phone = await testPhone({ cipher });
        await importFile(phone, readFileSync('test/fixtures/version1/package.repique'), {
            password: 'abc',
        });
        expect(await takeSnapshot(phone)).toMatchObject({
            records: {
                routine: [{ name: 'Garage push', weekdays: [1, 4], locked: true }],
                customExercise: [{ name: 'Garage bench press' }],
                mealPlan: [{ name: 'Lean week' }],
                recipe: [{ title: 'Overnight oats' }],
            },
            videos: [{ content: 'video bytes' }],
        });
    });

    test('the version 1 backup restores a record of every kind', async () => {
        const phone = await createPhone();
        await importFile(phone, readFileSync('test/fixtures/version1/backup.repique'));
        const expected = JSON.parse(readFileSync('test/fixtures/version1/backup.json', 'utf8'));
        expect(await takeSnapshot(phone)).toMatchObject(expected);
    });
});
