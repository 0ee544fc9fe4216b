import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    // With large text, padding would hide digits of a weight such as 102.25.
    input: { paddingHorizontal: space.none, textAlign: 'center' },
}));
