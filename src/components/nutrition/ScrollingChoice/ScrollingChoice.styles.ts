import { themed } from '@src/theme/theme';

// The negative margin extends the list to the screen edges, where a clipped chip signals overflow.
export const useStyles = themed(({ space }) => ({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
    chips: { paddingHorizontal: space.page },
}));
