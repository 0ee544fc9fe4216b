import type { Motions } from '@catalogue/figure/motion';
import { roller } from '@catalogue/figure/props/machines';
import { buildMotion, type Setup } from '../kit/buildMotion';
import { createLeverMachine } from '../kit/machines';
import { CHEST_PAD_SEAT } from '../kit/positions';
import { createRow } from './row';

const MACHINE_ROW = createRow({ raise: 84, touchCm: 21, depthCm: 13 });
const REAR_VIEW: Setup = { view: [112, 14] };

const FLOOR_LEVERS = { leverCm: 74, mastX: 98 };
const STACK_MACHINE = createLeverMachine({ ...FLOOR_LEVERS, load: 'stack' });

export const machineRowMotions: Motions = {
    'seated-machine-row': buildMotion(CHEST_PAD_SEAT, MACHINE_ROW, STACK_MACHINE, REAR_VIEW),
    'wide-grip-machine-row': buildMotion(
        CHEST_PAD_SEAT,
        createRow({
            raise: 92,
            grip: 'overhand',
            handOut: 37,
            depthCm: 16,
            touchCm: 7,
            flare: 0.9,
        }),
        STACK_MACHINE,
        { view: [128, 18] },
    ),
    'one-arm-machine-row': buildMotion(
        CHEST_PAD_SEAT,
        MACHINE_ROW,
        createLeverMachine({ ...FLOOR_LEVERS, load: 'stack', sides: 'right' }),
        REAR_VIEW,
    ),
    'iso-lateral-row': buildMotion(
        CHEST_PAD_SEAT,
        MACHINE_ROW,
        createLeverMachine({ ...FLOOR_LEVERS, load: 'plates' }),
        REAR_VIEW,
    ),
    'iso-lateral-high-row': buildMotion(
        CHEST_PAD_SEAT,
        createRow({
            raise: 142,
            grip: 'overhand',
            handOut: 29,
            depthCm: 15,
            touchCm: 15,
            flare: 0.3,
        }),
        createLeverMachine({ leverCm: -70, mastX: -52, load: 'plates' }),
        { prop: roller([32, 66, 0], 54), view: [70, 12] },
    ),
    'iso-lateral-low-row': buildMotion(
        CHEST_PAD_SEAT,
        createRow({ raise: 58, touchCm: 31 }),
        createLeverMachine({ leverCm: -88, mastX: 92, load: 'plates' }),
        REAR_VIEW,
    ),
};
