import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { NUTRI_GRADES, type NutriGrade } from '@src/core/nutrition/records';
import { NUTRI_GRADE_FILLS } from '@src/theme/colors';
import { useStyles } from './NutriScore.styles';

const SCALE_NAME = 'Nutri-Score';

/** The scale from A to E, with `grade` enlarged and coloured. */
export const NutriScore = ({ grade }: { grade: NutriGrade }) => {
    const styles = useStyles();
    const selectedStyle = [styles.selectedGrade, { backgroundColor: NUTRI_GRADE_FILLS[grade] }];
    return (
        <Row
            wraps
            accessible
            role="img"
            aria-label={`${SCALE_NAME} ${grade.toUpperCase()}`}
            gap="row"
        >
            <Text variant="label" color="muted">
                {SCALE_NAME}
            </Text>
            <Row gap="tight">
                {NUTRI_GRADES.map((letter) => (
                    <View key={letter} style={[styles.grade, letter === grade && selectedStyle]}>
                        <Text
                            variant={letter === grade ? 'heading' : 'label'}
                            color={letter === grade ? 'onAccent' : 'muted'}
                            align="center"
                            maxScale={1.2}
                        >
                            {letter.toUpperCase()}
                        </Text>
                    </View>
                ))}
            </Row>
        </Row>
    );
};
