import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './StepsCard.styles';

export const StepsCard = ({ label, steps }: { label: string; steps: readonly string[] }) => {
    const styles = useStyles();
    return (
        <Card label={label}>
            {steps.map((step, index) => (
                <Row key={index} gap="row" align="flex-start" accessible>
                    <View style={styles.stepNumber}>
                        <Text variant="label">{index + 1}</Text>
                    </View>
                    <Text grows>{step}</Text>
                </Row>
            ))}
        </Card>
    );
};
