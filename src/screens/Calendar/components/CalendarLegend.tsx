import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { ADHERENCE_LEVELS } from '@src/core/progress/dayTotals';
import { Mark } from './DayMarks';

const MARK_NAMES = ['trained', ...ADHERENCE_LEVELS] as const;

export const CalendarLegend = () => {
    const { t } = useTranslation();
    return (
        <Row aria-hidden wraps justify="center">
            {MARK_NAMES.map((name) => (
                <Row key={name} gap="tight">
                    <Mark name={name} />
                    <Text variant="caption" color="muted">
                        {t(`progress.calendar.legend.${name}`)}
                    </Text>
                </Row>
            ))}
        </Row>
    );
};
