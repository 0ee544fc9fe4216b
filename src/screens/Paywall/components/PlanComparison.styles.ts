import { themed } from '@src/theme/theme';

const COLUMN_WIDTH = 76;

// With large text, the feature takes a line of its own above the two plans.
export const useStyles = themed(({ colors, space, radius, isLargeText }) => ({
    table: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
    row: {
        flexDirection: 'row',
        flexWrap: isLargeText ? 'wrap' : 'nowrap',
        justifyContent: 'flex-end',
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    feature: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: isLargeText ? '100%' : 0,
        alignSelf: 'center',
        paddingVertical: space.small,
        paddingLeft: space.card,
    },
    cell: {
        width: isLargeText ? '50%' : COLUMN_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: space.small,
    },
    proHeader: { backgroundColor: colors.accent },
    proCell: { backgroundColor: colors.accentSoft },
}));
