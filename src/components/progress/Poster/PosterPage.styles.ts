import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, radius }) => ({
    stage: {
        flex: 1,
        margin: space.page,
        marginBottom: space.tight,
        alignItems: 'center',
        justifyContent: 'center',
    },
    // Only the preview is rounded: messengers fill transparent corners with black.
    preview: { position: 'absolute', borderRadius: radius.tile, overflow: 'hidden' },
}));
