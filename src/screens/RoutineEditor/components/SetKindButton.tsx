import { useTranslation } from 'react-i18next';
import { SET_KINDS, type SetKind } from '@src/core/routines/routine';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { useStyles } from './SetKindButton.styles';

interface SetKindButtonProps {
    /** The 1-based row, which also counts warm-ups. */
    rowNumber: number;
    setNumber: number;
    kind: SetKind;
    onChange: (kind: SetKind) => void;
}

/** Shows the set's number, or its kind's initial. Each press selects the next kind. */
export const SetKindButton = ({ rowNumber, setNumber, kind, onChange }: SetKindButtonProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isWorkSet = kind === 'work';
    const nextKind = SET_KINDS[SET_KINDS.indexOf(kind) + 1] ?? 'work';
    return (
        <Touchable
            repeats
            aria-label={t('routines.fields.inSet', {
                label: t(`routines.setKind.${kind}`),
                number: rowNumber,
            })}
            onPress={() => onChange(nextKind)}
            style={[styles.button, !isWorkSet && styles.highlighted]}
        >
            <Text variant="button" color={isWorkSet ? 'text' : 'onAccent'} maxScale={1.5}>
                {isWorkSet ? setNumber : t(`routines.setKindInitial.${kind}`)}
            </Text>
        </Touchable>
    );
};
