import { randomBytes } from 'node:crypto';
import { CHUNK_BYTES } from '@src/core/packages/chunks';
import { QUICK_TIMERS, quickProgramme } from '@src/core/routines/quickTimer';
import { findActiveMealPlan } from '@src/db/repositories/kitchen';
import { openIncoming } from '@src/services/transfer/inbox';
import { sourceOf } from '@test/stand-ins/memoryFiles';
import { buildCustomExercise } from '@test/support/customExercise';
import { buildMealPlan, buildRecipe, buildShareableRecords } from '@test/support/packageRecords';
import { aRoutine, aSession } from '@test/support/records';
import {
    addOwnVideo,
    createCancellingWatcher,
    exportPackage,
    importFile,
    readRecords,
    readVideos,
    takeSnapshot,
    type Phone,
} from '@test/support/transfer';
import { createPhone } from '@test/support/testPhone';

const BENCH_PRESS = 'barbell-bench-press';

let sender: Phone;
let recipient: Phone;

beforeEach(async () => {
    sender = await createPhone(buildShareableRecords());
    recipient = await createPhone();
});

test('a routine arrives with its custom exercise, both under new ids', async () => {
    await importFile(recipient, await exportPackage(sender));

    const [original] = await readRecords(sender, 'routine');
    const [routine] = await readRecords(recipient, 'routine');
    const [exercise] = await readRecords(recipient, 'customExercise');
    expect(routine).toMatchObject({ name: 'Garage push', source: 'import', locked: false });
    expect(routine.items.map(({ exerciseId }) => exerciseId)).toEqual([BENCH_PRESS, exercise.id]);
    expect(routine.id).not.toBe(original.id);
    expect(exercise.id).not.toBe('custom-1');
});

test('a meal plan arrives linked to its recipe', async () => {
    await importFile(recipient, await exportPackage(sender));

    const [recipe] = await readRecords(recipient, 'recipe');
    const [plan] = await readRecords(recipient, 'mealPlan');
    expect(recipe.steps).toEqual(['Soak overnight.']);
    expect(plan.days[1][0].recipeId).toBe(recipe.id);
});

test('an imported plan becomes active, even over one chosen under a faster clock', async () => {
    await recipient.seed({
        mealPlan: [buildMealPlan('other', { name: 'Mine', chosenAt: recipient.now() + 60_000 })],
    });
    await importFile(recipient, await exportPackage(sender));
    expect(await recipient.database.read(findActiveMealPlan)).toMatchObject({ name: 'Lean week' });
});

test('a routine saved from a quick timer can be imported', async () => {
    await sender.seed({ routine: [aRoutine(quickProgramme(QUICK_TIMERS.tabata))] });
    expect(await importFile(recipient, await exportPackage(sender))).toMatchObject({
        status: 'adopted',
    });
});

test('a package holds nothing that its routines and plan do not reference', async () => {
    await sender.seed({
        customExercise: [buildCustomExercise({ id: 'private', name: 'private' })],
        recipe: [buildRecipe({ id: 'private', title: 'private' })],
        session: [aSession({ name: 'private' })],
    });
    await addOwnVideo(sender, 'private', Buffer.from('video'));

    const preview = await openIncoming(recipient, {
        source: sourceOf(await exportPackage(sender)),
    });
    expect(JSON.stringify(preview.manifest)).not.toMatch(/private|own-food-1/);
});

test('a second package reuses the identical custom exercise of the first', async () => {
    await importFile(recipient, await exportPackage(sender));
    await importFile(recipient, await exportPackage(sender));
    expect(await readRecords(recipient, 'customExercise')).toHaveLength(1);
});

test.each([
    { takesWeekdays: false, expected: { Mine: [1, 2], 'Garage push': [4] } },
    { takesWeekdays: true, expected: { Mine: [2], 'Garage push': [1, 4] } },
])(
    'a contested weekday follows takesWeekdays = $takesWeekdays',
    async ({ takesWeekdays, expected }) => {
        await recipient.seed({ routine: [aRoutine({ name: 'Mine', weekdays: [1, 2] })] });
        await importFile(recipient, await exportPackage(sender), { takesWeekdays });

        const routines = await readRecords(recipient, 'routine');
        expect(Object.fromEntries(routines.map(({ name, weekdays }) => [name, weekdays]))).toEqual(
            expected,
        );
    },
);

describe('videos', () => {
    const video = randomBytes(2.5 * CHUNK_BYTES);

    beforeEach(() => addOwnVideo(sender, BENCH_PRESS, video));

    test('a video of several chunks arrives intact', async () => {
        await importFile(recipient, await exportPackage(sender));
        const [{ content }] = await readVideos(recipient);
        expect(video.equals(Buffer.from(content, 'latin1'))).toBe(true);
    });

    test('videos are omitted when hasVideos is false', async () => {
        expect((await exportPackage(sender, { hasVideos: false })).length).toBeLessThan(10_000);
    });

    test("the recipient's own video is never overwritten", async () => {
        await addOwnVideo(recipient, BENCH_PRESS, Buffer.from('mine'));
        await importFile(recipient, await exportPackage(sender));
        expect(await takeSnapshot(recipient)).toMatchObject({
            videos: [{ content: 'mine' }],
            videoFileCount: 1,
        });
    });

    test('a cancelled export leaves no file', async () => {
        await expect(exportPackage(sender, {}, createCancellingWatcher())).rejects.toThrow(
            'cancelled',
        );
        expect(sender.files.folders.outbox.size).toBe(0);
    });

    test.each([0, 0.99])('an import cancelled at progress %d changes nothing', async (progress) => {
        const before = await takeSnapshot(recipient);
        const watcher = createCancellingWatcher(progress);
        expect(await importFile(recipient, await exportPackage(sender), { watcher })).toMatchObject(
            { reason: 'cancelled' },
        );
        expect(await takeSnapshot(recipient)).toEqual(before);
    });
});
