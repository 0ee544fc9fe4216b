import { NAME_MAX_LENGTH } from '@src/core/fields';
import { createRoutineService } from '@src/services/routines';
import { aRoutine } from '@test/support/records';
import { createPhone } from '@test/support/testPhone';

test("a duplicate's name is truncated without splitting an emoji", async () => {
    const routineService = (await createPhone()).resolve(createRoutineService);
    const expectedName = 'a'.repeat(NAME_MAX_LENGTH - 1);
    await routineService.duplicate({ routine: aRoutine(), name: `${expectedName}💪` });
    expect(await routineService.list()).toMatchObject([{ name: expectedName }]);
});
