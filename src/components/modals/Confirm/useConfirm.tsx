import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button/Button';
import { Text } from '../../ui/Text/Text';
import { Sheet } from '../Sheet/Sheet';

interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
}

/** A yes-or-no dialog. Render the element (inside a sheet, if one is open), and call the function to ask. */
export const useConfirm = (): [ReactNode, (question: Question) => void] => {
    const { t } = useTranslation();
    const [question, setQuestion] = useState<Question | null>(null);
    const close = () => setQuestion(null);

    const element = question && (
        <Sheet
            title={question.title}
            onClose={close}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={question.cancelLabel ?? t('common.cancel')}
                        onPress={close}
                    />
                    <Button
                        grows
                        variant={question.isDestructive ? 'danger' : 'primary'}
                        label={question.confirmLabel}
                        onPress={() => {
                            close();
                            question.onConfirm();
                        }}
                    />
                </>
            }
        >
            {question.message !== undefined && <Text color="muted">{question.message}</Text>}
        </Sheet>
    );

    return [element, setQuestion];
};
