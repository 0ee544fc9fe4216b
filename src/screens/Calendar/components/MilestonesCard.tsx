import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { MILESTONE_ICONS } from '@src/components/progress/milestoneIcons';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import {
    isMilestoneInHistory,
    MILESTONE_UNITS,
    MILESTONES,
    type Milestone,
} from '@src/core/progress/milestones';
import type { Streaks } from '@src/core/progress/streak';
import type { LocalDate } from '@src/core/time/localDate';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './MilestonesCard.styles';

interface MilestonesCardProps {
    streaks: Streaks;
    celebratedMilestones: { id: string; date: LocalDate }[];
}

export const MilestonesCard = ({ streaks, celebratedMilestones }: MilestonesCardProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();

    const renderBadge = (milestone: Milestone) => {
        const name = t(`progress.milestones.headline.${milestone.unit}`, {
            total: milestone.count,
        });
        const date = celebratedMilestones.find(({ id }) => id === milestone.id)?.date;
        const isEarned = date !== undefined || isMilestoneInHistory(milestone, streaks);
        const color = isEarned ? 'onAccent' : 'muted';
        const content = (
            <>
                <Icon
                    scalesWithText
                    name={isEarned ? MILESTONE_ICONS[milestone.unit] : 'lock-closed-outline'}
                    size={16}
                    color={color}
                />
                <Text variant="button" color={color}>
                    {milestone.count}
                </Text>
            </>
        );
        return isEarned ? (
            <Touchable
                key={milestone.id}
                aria-label={name}
                onPress={() => navigator.navigate('Milestone', { milestone, date })}
                style={[styles.badge, styles.earned]}
            >
                {content}
            </Touchable>
        ) : (
            <View
                key={milestone.id}
                accessible
                role="img"
                aria-label={t('progress.milestones.notReached', { name })}
                style={styles.badge}
            >
                {content}
            </View>
        );
    };

    return (
        <Card label={t('progress.milestones.title')} testID="milestones">
            {MILESTONE_UNITS.map((unit) => (
                <Stack key={unit} gap="tight">
                    <Text variant="label">{t(`progress.milestones.unit.${unit}`)}</Text>
                    <Row wraps>
                        {MILESTONES.filter((milestone) => milestone.unit === unit).map(renderBadge)}
                    </Row>
                </Stack>
            ))}
            <Text variant="caption" color="muted">
                {t('progress.streak.rule')}
            </Text>
        </Card>
    );
};
