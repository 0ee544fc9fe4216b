import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { ExerciseNames } from '@src/components/training/ExerciseNames/ExerciseNames';
import { Card } from '@src/components/ui/Card/Card';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Tag } from '@src/components/ui/Tag/Tag';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { Routine } from '@src/core/routines/routine';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';

interface RoutineCardProps {
    routine: Routine;
    /** Undefined while the catalogue loads; the card does not wait for it. */
    library: ExerciseLibrary | undefined;
    onOpen: () => void;
    onStart: () => void;
    onOpenMenu: () => void;
}

export const RoutineCard = ({
    routine,
    library,
    onOpen,
    onStart,
    onOpenMenu,
}: RoutineCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { describeProgramme } = useTrainingText();
    const { name, locked } = routine;
    const weekdays = weekdaysFrom(format.firstWeekday).filter((weekday) =>
        routine.weekdays.includes(weekday),
    );

    return (
        <Card gap="tight">
            <ListRow
                title={name}
                detail={describeProgramme(routine)}
                onPress={onOpen}
                actions={[
                    {
                        icon: 'ellipsis-horizontal',
                        label: t('common.optionsFor', { name }),
                        onPress: onOpenMenu,
                    },
                ]}
            />
            <ExerciseNames exercises={routine.items} library={library} />
            <Row>
                <Row grows wraps gap="tight">
                    {weekdays.map((weekday) => (
                        <Tag key={weekday} label={format.weekday(weekday)} />
                    ))}
                    {weekdays.length === 0 && (
                        <Tag label={t('routines.unassigned')} color="muted" fill="border" />
                    )}
                    {locked && (
                        <Tag
                            icon="lock-closed"
                            label={t('routines.locked')}
                            color="muted"
                            fill="border"
                        />
                    )}
                </Row>
                <IconButton
                    icon="play"
                    fill="accent"
                    label={t('routines.startNamed', { name })}
                    onPress={onStart}
                />
            </Row>
        </Card>
    );
};
