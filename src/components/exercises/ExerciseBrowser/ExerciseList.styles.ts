import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    content: { paddingHorizontal: space.page, paddingBottom: space.page },
    heading: { paddingTop: space.row, paddingBottom: space.small },
    card: {
        marginBottom: space.small,
        paddingLeft: space.card,
        paddingRight: space.small,
        paddingVertical: space.tight + space.hair,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));
