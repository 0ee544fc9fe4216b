import { allOwnVideos } from '@src/db/repositories/ownVideos';
import { removeStrayVideos } from '@src/services/transfer/packedVideos';
import { createOwnVideoService } from '@src/services/videos/ownVideos';
import { testPhone } from '@test/support/testPhone';

const CAMERA_URI = 'file:///cache/Camera/recording.mov';

const createFixture = async () => {
    const phone = await testPhone();
    const service = phone.resolve(createOwnVideoService);
    phone.files.remote.set(CAMERA_URI, new Uint8Array(10));
    return {
        phone,
        service,
        createDraft: (durationS = 8) =>
            service.createDraft('squat', { uri: CAMERA_URI, format: 'mov', durationS }),
        listFileNames: () => [...phone.files.folders.videos.keys()],
    };
};

test('a saved video has a relative file name', async () => {
    const { phone, service, createDraft } = await createFixture();
    const draft = await createDraft();
    await service.saveDraft(draft);
    expect(await phone.database.read(allOwnVideos)).toMatchObject([
        { exerciseId: 'squat', localUri: `${draft.id}.mov` },
    ]);
});

test('a duration that overshoots the limit is stored as 15 s', async () => {
    const { createDraft } = await createFixture();
    expect((await createDraft(15.3)).durationS).toBe(15);
});

test('replacing a video deletes the previous file', async () => {
    const { service, createDraft, listFileNames } = await createFixture();
    await service.saveDraft(await createDraft());
    const replacement = await createDraft();
    await service.saveDraft(replacement);
    expect(listFileNames()).toEqual([replacement.localUri]);
});

test('a failed replacement keeps the previous video', async () => {
    const { service, createDraft } = await createFixture();
    const original = await createDraft();
    await service.saveDraft(original);
    await expect(
        service.saveDraft({ ...(await createDraft()), durationS: null }),
    ).rejects.toThrow();
    expect((await service.listVideos()).get('squat').id).toBe(original.id);
});

test('saving a draft twice keeps its file', async () => {
    const { service, createDraft, listFileNames } = await createFixture();
    const draft = await createDraft();
    await service.saveDraft(draft);
    await service.saveDraft(draft);
    expect(listFileNames()).toEqual([draft.localUri]);
});

test('discarding a draft deletes its file', async () => {
    const { service, createDraft, listFileNames } = await createFixture();
    await service.discardDraft(await createDraft());
    expect(listFileNames()).toEqual([]);
});

test('discarding a draft while it is being saved keeps its file', async () => {
    const { service, createDraft, listFileNames } = await createFixture();
    const draft = await createDraft();
    await Promise.all([service.saveDraft(draft), service.discardDraft(draft)]);
    expect(listFileNames()).toEqual([draft.localUri]);
});

test('a draft left by a killed process is deleted at the next launch', async () => {
    const { phone, createDraft, listFileNames } = await createFixture();
    await createDraft();
    await removeStrayVideos(phone);
    expect(listFileNames()).toEqual([]);
});

test('deleting a video removes its row and its file', async () => {
    const { phone, service, createDraft, listFileNames } = await createFixture();
    await service.saveDraft(await createDraft());
    await service.deleteVideo('squat');
    expect([...(await phone.database.read(allOwnVideos)), ...listFileNames()]).toEqual([]);
});

test('a row whose file is missing is not listed', async () => {
    const { phone, service, createDraft } = await createFixture();
    await service.saveDraft(await createDraft());
    await phone.files.clear('videos');
    expect((await service.listVideos()).size).toBe(0);
});
