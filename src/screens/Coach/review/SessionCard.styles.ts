import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space }) => ({
    block: { paddingLeft: space.small, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
