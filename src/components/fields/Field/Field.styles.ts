import { TARGET_SIZE, TEXT_VARIANTS } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, textScale }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.page,
    },
    focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
    wrong: { borderColor: colors.danger },
    tallBox: { borderRadius: radius.dialog },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TARGET_SIZE,
        paddingHorizontal: space.page,
        paddingVertical: space.small,
        fontSize: TEXT_VARIANTS.body.fontSize * textScale,
        color: colors.text,
        // The box shows focus instead.
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    tallInput: { minHeight: 2 * TARGET_SIZE, paddingVertical: space.row, textAlignVertical: 'top' },
    stepperInput: { paddingHorizontal: space.none, textAlign: 'center', fontWeight: '700' },
    searchIcon: { paddingLeft: space.card },
    searchInput: { paddingLeft: space.small },
    picker: { gap: space.small, paddingHorizontal: space.page },
}));
