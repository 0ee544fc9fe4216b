import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SampleNotice } from '@src/components/ai/SampleNotice/SampleNotice';
import { Page } from '@src/components/layout/Page/Page';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { MacroFigures } from '@src/components/nutrition/MacroFigures/MacroFigures';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Notice } from '@src/components/ui/Notice/Notice';
import { mergePlateItems, scalePlateItems } from '@src/core/ai/photo';
import type { MealSlot } from '@src/core/nutrition/moments';
import { portionSchema, type Portion } from '@src/core/nutrition/records';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { useCloseMealEntry } from '@src/navigation/hooks/useCloseMealEntry';
import { PlateItems } from './PlateItems';
import { PortionSlider } from './PortionSlider';

interface PlateReviewPageProps {
    initialItems: Portion[];
    isSample: boolean;
    slot: MealSlot;
}

export const PlateReviewPage = ({ initialItems, isSample, slot }: PlateReviewPageProps) => {
    const { t } = useTranslation();
    const closeMealEntry = useCloseMealEntry();
    const logPortions = useLogPortions();
    const { createAddedToastCallback } = useUndoToast();
    const [discardDialog, markSaved] = useDiscardGuard(true);
    const [moment, setMoment] = useState(slot.moment);
    const [unscaledItems, setUnscaledItems] = useState(initialItems);
    const [factor, setFactor] = useState(1);

    const items = scalePlateItems(unscaledItems, factor);
    const meal = mergePlateItems(items);
    const isValid = portionSchema.safeParse(meal).success;

    const saveMeal = () =>
        logPortions(
            { date: slot.date, moment, portions: [meal], source: 'photo' },
            createAddedToastCallback([meal], moment, () => {
                markSaved();
                closeMealEntry();
            }),
        );

    return (
        <Page
            title={t('ai.photo.title')}
            unpinsHeader
            header={<MomentPicker value={moment} onChange={setMoment} />}
            footer={
                <Button grows label={t('ai.photo.save')} isDisabled={!isValid} onPress={saveMeal} />
            }
        >
            {isSample && <SampleNotice />}
            <Card gap="page" testID="plate-total">
                <MacroFigures macros={meal} />
                <PortionSlider factor={factor} onChange={setFactor} />
            </Card>
            {!isValid && items.length > 0 && (
                <Notice tone="error" message={t('ai.photo.outOfRange')} />
            )}
            <PlateItems
                items={items}
                moment={moment}
                onChange={(editedItems) =>
                    setUnscaledItems(scalePlateItems(editedItems, 1 / factor))
                }
            />
            {discardDialog}
        </Page>
    );
};
