import { useColorScheme, useWindowDimensions } from 'react-native';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { preferredLanguage, type Region } from '@src/core/region';
import { DatabaseInUseError } from '@src/core/sql';
import { translatorFor } from '@src/i18n/translator';
import { createTheme, ThemeContext } from '@src/theme/theme';

interface StartUpFailureProps {
    error: unknown;
    region: Region;
    onRetry: () => void;
}

/** The user's own language and theme could not be read, so this follows the phone's. */
export const StartUpFailure = ({ error, region, onRetry }: StartUpFailureProps) => {
    const { t } = translatorFor(preferredLanguage(region));
    const theme = createTheme(
        useColorScheme() === 'dark' ? 'dark' : 'light',
        'bronze',
        useWindowDimensions(),
    );
    const cause = error instanceof DatabaseInUseError ? 'inUse' : 'failed';
    return (
        <ThemeContext value={theme}>
            <Stack
                grows
                justify="center"
                style={{ padding: theme.space.page, backgroundColor: theme.colors.page }}
            >
                <EmptyState
                    icon="warning-outline"
                    title={t(`common.startUp.${cause}`)}
                    message={t(`common.startUp.${cause}Hint`)}
                >
                    <Button label={t('common.retry')} onPress={onRetry} />
                </EmptyState>
            </Stack>
        </ThemeContext>
    );
};
