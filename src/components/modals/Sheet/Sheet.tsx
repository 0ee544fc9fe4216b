import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@src/theme/theme';
import { Form } from '../../fields/Form/Form';
import { Row } from '../../layout/Stack/Stack';
import { Appear } from '../../ui/Appear/Appear';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import { ModalToasts } from '../Toasts/Toasts';
import { useStyles } from './Sheet.styles';

interface SheetProps {
    title: string;
    onClose: () => void;
    /** Usually left out: render the sheet only while it is open, and its state starts afresh. */
    isOpen?: boolean;
    /** iOS only: called when the dismissal that follows `isOpen: false` is complete. */
    onDismiss?: () => void;
    footer?: ReactNode;
    children?: ReactNode;
}

/** A dialog at the bottom of the screen, within the thumb's reach. */
export const Sheet = ({
    title,
    onClose,
    isOpen = true,
    onDismiss,
    footer,
    children,
}: SheetProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { hasShortLines } = useTheme();
    // With short lines, a pinned title would leave too little height for the content.
    const header = (
        <Row style={styles.header}>
            <Text
                variant="subheading"
                role="heading"

                grows
            >
                {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
    );
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={isOpen}
            onRequestClose={onClose}
            onDismiss={onDismiss}
            aria-label={title}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
                <Appear style={[styles.sheet, { paddingBottom: bottom }]}>
                    <Form>
                        {!hasShortLines && header}
                        <ScrollView
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            style={styles.scroller}
                        >
                            {hasShortLines && header}
                            {!!children && <View style={styles.content}>{children}</View>}
                        </ScrollView>
                        {!!footer && (
                            <Row wraps style={styles.footer}>
                                {footer}
                            </Row>
                        )}
                    </Form>
                </Appear>
            </KeyboardAvoidingView>
            <ModalToasts />
        </Modal>
    );
};
