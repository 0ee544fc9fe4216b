import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
}));
