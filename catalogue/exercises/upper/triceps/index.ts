import type { Family } from '../../family';
import { closeGripPress } from './closeGripPress';
import { dumbbellSkullCrusher } from './dumbbellSkullCrusher';
import { overheadCableExtension } from './overheadCableExtension';
import { overheadExtension } from './overheadExtension';
import { pushdown } from './pushdown';
import { skullCrusher } from './skullCrusher';
import { tricepsKickback } from './tricepsKickback';
import { tricepsMachine } from './tricepsMachine';

export const tricepsFamilies: readonly Family[] = [
    pushdown,
    skullCrusher,
    dumbbellSkullCrusher,
    overheadExtension,
    overheadCableExtension,
    tricepsKickback,
    closeGripPress,
    tricepsMachine,
];
