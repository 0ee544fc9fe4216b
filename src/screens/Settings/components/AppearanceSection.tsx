import { useTranslation } from 'react-i18next';
import { Field } from '@src/components/fields/Field/Field';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Row } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { ACCENTS, THEME_MODES } from '@src/core/settings';
import { useSettings } from '@src/data/settings';
import { ACCENT_SHADES } from '@src/theme/colors';
import { useStyles } from './AppearanceSection.styles';

export const AppearanceSection = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const [settings, change] = useSettings();
    return (
        <Card label={t('settings.appearance')}>
            <Segments
                label={t('settings.theme')}
                options={THEME_MODES}
                labelOf={(mode) => t(`settings.themeMode.${mode}`)}
                value={settings.themeMode}
                onChange={(themeMode) => change({ themeMode })}
            />
            <Field label={t('settings.accentColor')}>
                <Row wraps role="radiogroup" aria-label={t('settings.accentColor')}>
                    {ACCENTS.map((accent) => (
                        <Touchable
                            key={accent}
                            role="radio"
                            aria-label={t(`settings.accent.${accent}`)}
                            aria-checked={accent === settings.accent}
                            onPress={() => change({ accent })}
                            style={[styles.swatch, { backgroundColor: ACCENT_SHADES[accent].fill }]}
                        >
                            {accent === settings.accent && (
                                <Icon name="checkmark" color="onAccent" />
                            )}
                        </Touchable>
                    ))}
                </Row>
            </Field>
        </Card>
    );
};
