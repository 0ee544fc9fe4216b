import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@src/components/fields/TextField/TextField';
import { useConfirmedClose } from '@src/components/modals/Confirm/useConfirmedClose';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import type { MealPlan } from '@src/core/nutrition/records';
import { useEditMealPlans } from '@src/data/nutrition/mealPlans';

export const RenamePlanSheet = ({ plan, onClose }: { plan: MealPlan; onClose: () => void }) => {
    const { t } = useTranslation();
    const editPlans = useEditMealPlans();
    const [name, setName] = useState(plan.name);
    const [discardDialog, requestClose] = useConfirmedClose(name !== plan.name, onClose);
    return (
        <Sheet
            title={t('nutrition.plan.rename')}
            onClose={requestClose}
            footer={
                <Button
                    grows
                    submits
                    label={t('common.save')}
                    onPress={() => editPlans({ save: [{ ...plan, name }] }, onClose)}
                />
            }
        >
            <TextField
                isRequired
                autoFocus
                selectTextOnFocus
                label={t('common.name')}
                value={name}
                onChange={setName}
            />
            {discardDialog}
        </Sheet>
    );
};
