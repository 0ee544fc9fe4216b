import { TEXT_VARIANTS } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, textScale }) => ({
    code: {
        fontSize: TEXT_VARIANTS.title.fontSize * textScale,
        fontWeight: TEXT_VARIANTS.title.fontWeight,
        letterSpacing: space.small,
        textAlign: 'center',
    },
}));
