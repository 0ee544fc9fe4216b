import { useTranslation } from 'react-i18next';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { HoldButton } from '@src/components/ui/HoldButton/HoldButton';
import { Text } from '@src/components/ui/Text/Text';
import { end } from '@src/core/timer/clock';
import { useWorkoutControls } from '@src/data/workout';

interface EndSheetProps {
    loggedSetCount: number;
    onClose: () => void;
}

export const EndSheet = ({ loggedSetCount, onClose }: EndSheetProps) => {
    const { t } = useTranslation();
    const { send } = useWorkoutControls();
    return (
        <Sheet title={t('timer.endSheet.title')} onClose={onClose}>
            <Text color="muted">{t('timer.endSheet.hint', { count: loggedSetCount })}</Text>
            <HoldButton
                label={t('timer.endSheet.hold')}
                spokenLabel={t('timer.endSheet.confirm')}
                onConfirm={() => send(end)}
            />
        </Sheet>
    );
};
