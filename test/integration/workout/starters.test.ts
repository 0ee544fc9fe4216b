import { uniq } from 'es-toolkit';
import { routineSchema } from '@src/core/routines/routine';
import { buildStarterProgramme, STARTER_CATEGORIES } from '@src/core/routines/starters';
import { createExerciseService } from '@src/services/exercises';
import { aRoutine } from '../../support/records';
import { testPhone } from '../../support/testPhone';

let library;
beforeAll(async () => {
    library = await (await testPhone()).resolve(createExerciseService).library('en');
});

test.each(STARTER_CATEGORIES.flatMap(({ starterIds }) => starterIds))(
    'the %s starter is a valid routine',
    (starterId) => {
        expect(
            routineSchema.safeParse(aRoutine(buildStarterProgramme(starterId, library))).error,
        ).toBeUndefined();
    },
);

test.each([
    ['noEquipment', ['bodyweight']],
    ['dumbbells', ['dumbbell']],
])('the %s starter needs only %j', (starterId, expectedEquipment) => {
    const { items } = buildStarterProgramme(starterId, library);
    expect(uniq(items.flatMap(({ exerciseId }) => library.byId.get(exerciseId).equipment))).toEqual(
        expectedEquipment,
    );
});
