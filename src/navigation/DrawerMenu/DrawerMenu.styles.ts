import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    drawer: { flex: 1, backgroundColor: colors.sheet },
    header: { backgroundColor: colors.accent, borderBottomRightRadius: radius.drawer },
    brand: { padding: space.block },
    group: { marginHorizontal: space.row, paddingVertical: space.small },
    divided: { borderTopWidth: 1, borderColor: colors.border },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.row,
        minHeight: 46,
        paddingHorizontal: space.page,
        borderRadius: radius.round,
    },
    active: { backgroundColor: colors.accent },
}));
