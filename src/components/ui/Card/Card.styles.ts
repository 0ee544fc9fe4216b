import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
    tab: {
        flexShrink: 1,
        backgroundColor: colors.accent,
        borderBottomRightRadius: radius.card,
        paddingHorizontal: space.card,
        paddingVertical: space.tight + space.hair,
    },
    // Keeps the body clear of a tab that enlarged text makes as tall as the actions.
    tabBesideActions: { marginBottom: space.row },
    actions: { marginLeft: 'auto' },
    body: { padding: space.card },
    underActions: { paddingTop: space.none },
}));
