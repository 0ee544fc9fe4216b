import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    // Seven 44-point targets need 308 points, which exceeds the padded width of a 320-point screen.
    strip: { marginHorizontal: -(space.small + space.hair) },
    day: { flex: 1, alignItems: 'center', gap: space.hair, paddingVertical: space.tight },
    marker: { width: '88%', height: '88%', justifyContent: 'center', borderRadius: radius.round },
    selectedMarker: { backgroundColor: colors.text },
}));
