import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    moment: { paddingVertical: space.tight, borderRadius: radius.small },
    current: { backgroundColor: colors.accentSoft },
}));
