import { useTranslation } from 'react-i18next';
import { Row } from '../../layout/Stack/Stack';
import { Card } from '../../ui/Card/Card';
import { Icon } from '../../ui/Icon/Icon';
import { Text } from '../../ui/Text/Text';

const ADVICE = [
    ['askFirst', 'medkit-outline'],
    ['stopIfUnwell', 'hand-left-outline'],
    ['estimates', 'calculator-outline'],
] as const;

export const HealthDisclaimer = () => {
    const { t } = useTranslation();
    return (
        <Card gap="page">
            <Text variant="strong">{t('onboarding.disclaimer')}</Text>
            {ADVICE.map(([advice, icon]) => (
                <Row key={advice} gap="row" align="flex-start">
                    <Icon name={icon} color="accentText" />
                    <Text color="muted" grows>
                        {t(`onboarding.${advice}`)}
                    </Text>
                </Row>
            ))}
        </Card>
    );
};
