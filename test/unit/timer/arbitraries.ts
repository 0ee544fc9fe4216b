import fc from 'fast-check';
import { programmeOf } from '@src/core/routines/groups';
import { BLOCK_KINDS } from '@src/core/routines/routine';
import { anItem } from '../../support/records';

const secondsArbitrary = fc.integer({ min: 5, max: 40 });
const restArbitrary = fc.option(secondsArbitrary);

const itemArbitrary = fc
    .record({
        sets: fc.integer({ min: 1, max: 3 }),
        workS: secondsArbitrary,
        shortRestS: restArbitrary,
        longRestS: restArbitrary,
        oneSided: fc.boolean(),
        perSideS: fc.option(secondsArbitrary),
        rightSideS: fc.option(secondsArbitrary),
        pace: fc.constantFrom('timed', 'timed', 'timed', 'selfPaced', 'distance'),
    })
    .map((fields) => anItem({ ...fields, distanceM: fields.pace === 'distance' ? 400 : null }));

const blockArbitrary = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom(...BLOCK_KINDS),
    rounds: fc.integer({ min: 1, max: 3 }),
    roundRestS: restArbitrary,
    intervalS: secondsArbitrary,
    capS: fc.integer({ min: 60, max: 90 }),
});

const groupArbitrary = fc.oneof(
    itemArbitrary.map((item) => ({ block: null, items: [item] })),
    fc.record({
        block: blockArbitrary,
        items: fc.array(itemArbitrary, { minLength: 1, maxLength: 3 }),
    }),
);

export const programmeArbitrary = fc
    .uniqueArray(groupArbitrary, {
        minLength: 1,
        maxLength: 4,
        selector: ({ block, items }) => block?.id ?? items[0].id,
    })
    .map(programmeOf);

export const planOptionsArbitrary = fc.record({
    getReadyS: fc.constantFrom(0, 10),
    sideSwitchS: fc.constantFrom(0, 5),
    isOpenEnded: fc.constant(false),
});
