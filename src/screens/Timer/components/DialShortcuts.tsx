import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { ThumbnailButton } from '@src/components/videos/ThumbnailButton/ThumbnailButton';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import type { PlannedSet } from '@src/core/timer/plan';
import { useSettings } from '@src/data/settings';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './DialShortcuts.styles';

interface DialShortcutsProps {
    /** The set in progress, or the next one during a rest. */
    set: PlannedSet | undefined;
    onOpenSounds: () => void;
}

/** Two buttons in the top corners of the dial's box, which the arc leaves empty. */
export const DialShortcuts = ({ set, onOpenSounds }: DialShortcutsProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const [{ hasVoice, hasBeeps }] = useSettings();
    const exerciseId = set?.item.exerciseId ?? INTERVAL_EXERCISE_ID;
    return (
        <>
            <View style={styles.topLeft}>
                <IconButton
                    icon={hasVoice || hasBeeps ? 'volume-high-outline' : 'volume-mute-outline'}
                    fill="card"
                    label={t('timer.sounds')}
                    onPress={onOpenSounds}
                />
            </View>
            {exerciseId !== INTERVAL_EXERCISE_ID && (
                <View style={styles.topRight}>
                    <ThumbnailButton
                        exerciseId={exerciseId}
                        label={t('timer.showExercise')}
                        onPress={() => navigator.navigate('ExerciseVideo', { exerciseId })}
                    />
                </View>
            )}
        </>
    );
};
