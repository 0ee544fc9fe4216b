import { useTranslation } from 'react-i18next';
import { Columns } from '@src/components/layout/Columns/Columns';
import { Icon, type IconName } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import type { Startable } from '@src/data/workout';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './QuickStartTiles.styles';

const Tile = ({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) => (
    <Touchable onPress={onPress} style={useStyles().tile}>
        <Icon scalesWithText name={icon} color="accentText" />
        <Text variant="button">{label}</Text>
    </Touchable>
);

export const QuickStartTiles = ({ onStart }: { onStart: (workout: Startable) => void }) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const name = t('today.emptyWorkout');
    return (
        <Columns>
            <Tile
                icon="stopwatch-outline"
                label={t('timer.quick.title')}
                onPress={() => navigator.navigate('QuickTimer')}
            />
            <Tile
                icon="add-circle-outline"
                label={name}
                onPress={() => onStart({ name, items: [], blocks: [] })}
            />
        </Columns>
    );
};
