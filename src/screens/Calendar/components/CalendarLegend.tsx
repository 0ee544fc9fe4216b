import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { ADHERENCE_LEVELS } from '@src/core/progress/dayTotals';
import { Mark } from './DayMarks';

const MARK_NAMES = ['trained', ...ADHERENCE_LEVELS] as const;

export const CalendarLegend = () => {
    const { t } = useTranslation();

    const renderEntry = (name: (typeof MARK_NAMES)[number]) => (
        <Row key={name} gap="tight">
            <Mark name={name} />
            <Text variant="caption" color="muted">
                {t(`progress.calendar.legend.${name}`)}
            </Text>
        </Row>
    );

    // Entries wrap in pairs, so that the last one is not alone on its line.
    return (
        <Row aria-hidden wraps justify="center">
            {chunk(MARK_NAMES, 2).map((names) => (
                <Row key={names[0]} wraps justify="center" style={{ maxWidth: '100%' }}>
                    {names.map(renderEntry)}
                </Row>
            ))}
        </Row>
    );
};
