import { randomUUID } from 'node:crypto';
import { routineFromSession } from '@src/core/sessions/toRoutine';
import { anItem, aSession, aSet, buildBlock } from '../../support/records';

test('a workout with an exercise added afterwards keeps its planned times as a routine', () => {
    const block = buildBlock({ id: 'block', kind: 'circuit', roundRestS: 120 });
    const item = anItem({ blockId: block.id, oneSided: true, perSideS: 25 });
    const session = aSession({
        blocks: [block],
        snapshot: { items: [item], blocks: [block] },
        exercises: [
            { exerciseId: item.exerciseId, blockId: block.id, sets: [aSet()] },
            { exerciseId: 'pull-up', blockId: null, sets: [aSet()] },
        ],
    });
    expect(routineFromSession(session, randomUUID, 0)).toMatchObject({
        blocks: [{ roundRestS: 120 }],
        items: [{ pace: 'timed', oneSided: true, perSideS: 25 }, { exerciseId: 'pull-up' }],
    });
});
