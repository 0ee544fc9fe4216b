import { useTranslation } from 'react-i18next';
import { portionOfMeal } from '@src/core/nutrition/mealPlan';
import type { Moment, PlannedMeal, Portion } from '@src/core/nutrition/records';
import { Button } from '../../ui/Button/Button';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { PortionRow } from '../PortionRow/PortionRow';
import { useUndoToast, type OnSaved } from '../useUndoToast';

interface PlannedRowsProps {
    moment: Moment;
    meals: PlannedMeal[];
    /** The meals that have not been logged yet. Omit it on a day other than today. */
    uneatenMeals?: PlannedMeal[];
    /** Labels the rows as planned, to distinguish them from adjacent log entries. */
    isInLog?: boolean;
    onEat: (portions: Portion[], onSaved: OnSaved) => void;
    onOpen?: (meal: PlannedMeal) => void;
}

/** The planned meals of one moment, with buttons that log one or all of them. */
export const PlannedRows = ({
    moment,
    meals,
    uneatenMeals,
    isInLog,
    onEat,
    onOpen,
}: PlannedRowsProps) => {
    const { t } = useTranslation();
    const { createAddedToastCallback } = useUndoToast();
    const loggableMeals = meals.filter((meal) => uneatenMeals?.includes(meal));
    const buttonLabel = t(
        loggableMeals.length > 1 ? 'nutrition.day.ateAll' : 'nutrition.day.ateThis',
    );

    const logMeals = (eatenMeals: PlannedMeal[]) => {
        const portions = eatenMeals.map(portionOfMeal);
        onEat(portions, createAddedToastCallback(portions, moment));
    };

    const renderRow = (meal: PlannedMeal, index: number) => {
        const rowProps = { portion: portionOfMeal(meal), onPress: onOpen && (() => onOpen(meal)) };
        if (uneatenMeals && !uneatenMeals.includes(meal)) {
            return (
                <PortionRow
                    key={index}
                    {...rowProps}
                    icon="checkmark-circle"
                    color="success"
                    status={t('nutrition.plan.eaten')}
                />
            );
        }
        const logAction: IconButtonProps = {
            icon: 'checkmark-circle-outline',
            color: 'accentText',
            label: `${t('nutrition.day.ateThis')}: ${meal.text}`,
            onPress: () => logMeals([meal]),
        };
        return (
            <PortionRow
                key={index}
                {...rowProps}
                status={isInLog ? t('nutrition.day.planned') : undefined}
                color={isInLog ? 'muted' : undefined}
                actions={loggableMeals.length > 1 ? [logAction] : undefined}
            />
        );
    };

    return (
        <>
            {meals.map(renderRow)}
            {loggableMeals.length > 0 && (
                <Button
                    variant="secondary"
                    icon="checkmark"
                    label={buttonLabel}
                    spokenLabel={`${buttonLabel}: ${t(`nutrition.moments.${moment}`)}`}
                    onPress={() => logMeals(loggableMeals)}
                />
            )}
        </>
    );
};
