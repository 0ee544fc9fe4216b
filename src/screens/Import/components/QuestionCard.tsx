import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { QUESTIONS, type Answers, type Question } from '@src/core/imports/conventions';

interface QuestionCardProps extends Question {
    answers: Answers;
    onChange: (answers: Answers) => void;
}

export const QuestionCard = ({ topic, example, answers, onChange }: QuestionCardProps) => {
    const { t } = useTranslation();
    const title = t(`transfer.question.${topic}.title`);
    return (
        <Card>
            <Stack gap="hair">
                <Text variant="strong" role="heading">
                    {title}
                </Text>
                <Text variant="small" color="muted">
                    {t(`transfer.question.${topic}.why`, { example })}
                </Text>
            </Stack>
            <Choice
                label={title}
                isLabelHidden
                options={QUESTIONS[topic]}
                labelOf={(answer) => t(`transfer.answer.${answer}`)}
                value={answers[topic] ?? null}
                onChange={(answer) => onChange({ ...answers, [topic]: answer })}
            />
        </Card>
    );
};
