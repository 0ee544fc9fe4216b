import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button/Button';
import { Text } from '../../ui/Text/Text';
import { Sheet } from '../Sheet/Sheet';
import { useActionSheet } from '../Sheet/useActionSheet';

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
    const { content: question, sheetProps, openSheet, closeAndRun } = useActionSheet<Question>();

    const element = question && (
        <Sheet
            title={question.title}
            {...sheetProps}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={question.cancelLabel ?? t('common.cancel')}
                        onPress={sheetProps.onClose}
                    />
                    <Button
                        grows
                        variant={question.isDestructive ? 'danger' : 'primary'}
                        label={question.confirmLabel}
                        onPress={() => closeAndRun(question.onConfirm)}
                    />
                </>
            }
        >
            {question.message !== undefined && <Text color="muted">{question.message}</Text>}
        </Sheet>
    );

    return [element, openSheet];
};
