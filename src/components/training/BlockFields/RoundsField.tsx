import { useTranslation } from 'react-i18next';
import { PLAN_LIMITS } from '@src/core/routines/routine';
import { NumberField, type NumberFieldProps } from '../../fields/NumberField/NumberField';

export const RoundsField = (props: Pick<NumberFieldProps, 'value' | 'onChange'>) => {
    const { t } = useTranslation();
    return (
        <NumberField
            label={t('routines.fields.rounds')}
            range={PLAN_LIMITS.rounds}
            step={1}
            {...props}
        />
    );
};
