import { themed } from '@src/theme/theme';

/** Both widths are at a font scale of 1. */
const COLUMN_WIDTH = 76;
const MIN_TABLE_WIDTH = 250;

export const useStyles = themed(({ colors, space, radius, fontScale, cardLineWidth }) => {
    // The feature then takes a line of its own above the two plans.
    const isStacked = cardLineWidth < MIN_TABLE_WIDTH * fontScale;
    return {
        table: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
        row: {
            flexDirection: 'row',
            flexWrap: isStacked ? 'wrap' : 'nowrap',
            justifyContent: 'flex-end',
        },
        divided: { borderTopWidth: 1, borderTopColor: colors.border },
        feature: {
            flexGrow: 1,
            flexShrink: 1,
            flexBasis: isStacked ? '100%' : 0,
            alignSelf: 'center',
            paddingVertical: space.small,
            paddingLeft: space.card,
            paddingRight: isStacked ? space.card : 0,
        },
        cell: {
            width: isStacked ? '50%' : COLUMN_WIDTH * fontScale,
            alignItems: 'center',
            justifyContent: 'center',
            paddingVertical: space.small,
        },
        proHeader: { backgroundColor: colors.accent },
        proCell: { backgroundColor: colors.accentSoft },
    };
});
