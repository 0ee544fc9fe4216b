import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space }) => ({
    total: { paddingTop: space.row, borderTopWidth: 1, borderColor: colors.border },
}));
