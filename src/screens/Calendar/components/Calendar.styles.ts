import { themed } from '@src/theme/theme';

const MARK_SIZE = 18;

export const useStyles = themed(({ space, radius }) => ({
    // Seven 44-point targets need 308 points, which exceeds the padded width of a 320-point screen.
    narrowGrid: { marginHorizontal: -(space.small + space.hair) },
    column: { flex: 1 },
    cell: {
        alignItems: 'center',
        gap: space.hair,
        margin: 1,
        paddingVertical: space.hair,
        borderRadius: radius.small,
        borderWidth: 2,
    },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.row,
        paddingHorizontal: space.row,
        paddingVertical: space.tight + space.hair,
        borderRadius: radius.card,
        borderWidth: 2,
    },
    marks: { height: MARK_SIZE },
    mark: {
        width: MARK_SIZE,
        height: MARK_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
    },
}));
