import { createExerciseService } from '@src/services/exercises';
import { buildCustomExercise } from '../support/customExercise';
import { anItem, aRoutine, aSession, aSet } from '../support/records';
import { testPhone } from '../support/testPhone';

const createFixture = async () => {
    const phone = await testPhone();
    return { phone, service: phone.resolve(createExerciseService) };
};

test('the search works from the packed index', async () => {
    const { service } = await createFixture();
    const { search } = await service.loadSearch('pt');
    expect(search('supnio')[0].exercises[0].name).toBe('Supino reto com barra');
});

test('only the packs of the requested language are read, once', async () => {
    const { phone, service } = await createFixture();
    const readPack = jest.spyOn(phone.packs, 'read');
    await service.loadSearch('es');
    await service.loadSearch('es');
    expect(readPack.mock.calls.flat().sort()).toEqual(['exercise-index-es', 'exercises-es']);
});

test('a failed pack read can be retried', async () => {
    const { phone, service } = await createFixture();
    jest.spyOn(phone.packs, 'read').mockRejectedValueOnce(new Error('Read failed'));
    await expect(service.loadSearch('en')).rejects.toThrow('Read failed');
    expect((await service.loadSearch('en')).library.byId.has('plank')).toBe(true);
});

test('own exercises are ordered by last workout, then planned, then custom', async () => {
    const { phone, service } = await createFixture();
    const buildSession = (date: string, exerciseId: string) =>
        aSession({ date, exercises: [{ exerciseId, blockId: null, sets: [aSet()] }] });
    await phone.seed({
        session: [buildSession('2027-01-01', 'dip'), buildSession('2027-01-05', 'pull-up')],
        routine: [
            aRoutine({ items: [anItem({ exerciseId: 'crunch' }), anItem({ exerciseId: 'dip' })] }),
        ],
        customExercise: [buildCustomExercise()],
    });
    const [ownSection] = (await service.loadSearch('en')).search('');
    expect(ownSection.exercises.map(({ id }) => id)).toEqual([
        'pull-up',
        'dip',
        'crunch',
        'custom-1',
    ]);
});

test('a deleted custom exercise still resolves by id', async () => {
    const { service } = await createFixture();
    const created = await service.createCustom(buildCustomExercise());
    await service.updateCustom({ exercise: created, changes: { isArchived: true } });
    expect((await service.library('en')).byId.get(created.id)?.name).toBe('Garage bench press');
});

test('an update from a stale copy keeps an earlier rename', async () => {
    const { service } = await createFixture();
    const exercise = await service.createCustom(buildCustomExercise());
    await service.updateCustom({ exercise, changes: { name: 'Cellar press' } });
    await service.updateCustom({ exercise, changes: { isArchived: true } });
    expect(await service.listCustom()).toMatchObject([{ name: 'Cellar press', isArchived: true }]);
});

test('a custom exercise with a blank name is rejected', async () => {
    const { service } = await createFixture();
    await expect(service.createCustom(buildCustomExercise({ name: '  ' }))).rejects.toThrow();
    expect(await service.listCustom()).toEqual([]);
});
