import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Accent } from '@src/core/settings';
import { createTheme, ThemeContext } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import { useStyles } from './MediaPage.styles';

interface MediaPageProps {
    title: string;
    accent: Accent;
    /** At the right of the title, or under it with `hasShortLines`. */
    accessory?: ReactNode;
    children: ReactNode;
}

/** A full-screen frame for video and the camera. It is dark in both colour schemes. */
export const MediaPage = ({ title, accent, accessory, children }: MediaPageProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { width, fontScale } = useWindowDimensions();
    const theme = useMemo(
        () => createTheme('dark', accent, { width, fontScale }),
        [accent, width, fontScale],
    );
    return (
        <ThemeContext value={theme}>
            {isFocused && <StatusBar style="light" />}
            <SafeAreaView style={[styles.page, { backgroundColor: theme.colors.page }]}>
                <Row style={styles.header}>
                    <IconButton
                        icon="close"
                        label={t('common.close')}
                        onPress={() => navigation.goBack()}
                    />
                    <View style={styles.titleGroup}>
                        <Text variant="subheading" role="heading" maxScale={1.3}>
                            {title}
                        </Text>
                        {accessory}
                    </View>
                </Row>
                {children}
            </SafeAreaView>
        </ThemeContext>
    );
};
