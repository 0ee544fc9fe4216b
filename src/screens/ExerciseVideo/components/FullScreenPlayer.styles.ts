import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    details: {
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
        padding: space.page,
    },
}));
