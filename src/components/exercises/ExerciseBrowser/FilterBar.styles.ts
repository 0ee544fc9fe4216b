import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    scrollView: { marginHorizontal: -space.page },
    chips: { paddingHorizontal: space.page },
}));
