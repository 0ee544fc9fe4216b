import { listUsedExerciseIds } from '@src/db/repositories/exercises';
import { anItem, aRoutine, aSession, aSet } from '../../support/records';
import { createPhone } from '../../support/testPhone';

const buildSessionWith = (exerciseId: string, date: string) =>
    aSession({ date, exercises: [{ exerciseId, blockId: null, sets: [aSet()] }] });

test('used exercises are listed once each, most recently performed first, then planned', async () => {
    const phone = await createPhone({
        session: [
            buildSessionWith('dip', '2027-01-01'),
            buildSessionWith('burpee', '2027-01-02'),
            buildSessionWith('dip', '2027-01-03'),
        ],
        routine: [
            aRoutine({ items: [anItem({ exerciseId: 'plank' }), anItem({ exerciseId: 'dip' })] }),
        ],
    });
    expect(await phone.database.read(listUsedExerciseIds)).toEqual(['dip', 'burpee', 'plank']);
});
