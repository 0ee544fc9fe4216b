import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Text } from '@src/components/ui/Text/Text';
import { useStyles } from './WorkoutTile.styles';

interface WorkoutTileProps {
    /** Only one tile on the screen has the accent fill. */
    isPrimary: boolean;
    caption: string;
    name: string;
    detail: string;
    actionLabel: string;
    onAction: () => void;
    onEdit?: () => void;
}

export const WorkoutTile = ({
    isPrimary,
    caption,
    name,
    detail,
    actionLabel,
    onAction,
    onEdit,
}: WorkoutTileProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const color = isPrimary ? 'onAccent' : 'text';
    return (
        <Stack style={[styles.tile, isPrimary && styles.primary]}>
            <Stack gap="hair">
                <Text variant="label" color={color} style={onEdit && styles.captionBesideEdit}>
                    {caption}
                </Text>
                <Text variant="title" color={color} role="heading" numberOfLines={3}>
                    {name}
                </Text>
                <Text variant="small" color={color}>
                    {detail}
                </Text>
            </Stack>
            {onEdit && (
                <View style={styles.editButton}>
                    <IconButton
                        icon="create-outline"
                        color={color}
                        label={t('routines.editNamed', { name })}
                        onPress={onEdit}
                    />
                </View>
            )}
            <Button
                variant={isPrimary ? 'ink' : 'primary'}
                icon="play"
                label={actionLabel}
                spokenLabel={`${actionLabel} ${name}`}
                onPress={onAction}
            />
        </Stack>
    );
};
