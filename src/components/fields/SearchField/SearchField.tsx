import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@src/theme/theme';
import { Icon } from '../../ui/Icon/Icon';
import { IconButton } from '../../ui/IconButton/IconButton';
import { useStyles } from '../Field/Field.styles';
import { TextField, type TextFieldProps } from '../TextField/TextField';

export const SearchField = (props: TextFieldProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const hasIcon = !useTheme().hasShortLines;
    return (
        <TextField
            isLabelHidden
            placeholder={props.label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={hasIcon && styles.searchInput}
            before={
                hasIcon && (
                    <View style={styles.searchIcon}>
                        <Icon name="search" size={18} color="muted" />
                    </View>
                )
            }
            after={
                props.value !== '' && (
                    <IconButton
                        icon="close-circle"
                        color="muted"
                        label={t('common.field.clearSearch')}
                        onPress={() => props.onChange('')}
                    />
                )
            }
            {...props}
        />
    );
};
