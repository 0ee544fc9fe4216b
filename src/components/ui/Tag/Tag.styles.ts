import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, radius }) => ({
    tag: {
        maxWidth: '100%',
        paddingHorizontal: space.small + space.hair,
        paddingVertical: space.tight,
        borderRadius: radius.tile,
    },
}));
