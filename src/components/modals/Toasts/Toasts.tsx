import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './Toasts.styles';

/** Clears the top bar, or a page's footer. */
const EDGE_OFFSET = 76;
/** With `hasShortLines`, a footer often has two rows of buttons. */
const TWO_ROW_FOOTER_OFFSET = 136;

interface ToastOptions {
    action?: { label: string; onPress: () => void };
    /** Positioned at the top, where it does not cover an open sheet. */
    isError?: boolean;
}

let visibleToast: ToastShowParams | null = null;

export const showToast = (message: string, options: ToastOptions = {}): void => {
    const toast: ToastShowParams = {
        type: 'notice',
        text1: message,
        props: options,
        // The library avoids the keyboard only on iOS, and Android does not resize an edge-to-edge window.
        position: options.isError || Keyboard.isVisible() ? 'top' : 'bottom',
        visibilityTime: options.action ? 7000 : 3500,
        onHide: () => {
            if (visibleToast === toast) visibleToast = null;
        },
    };
    visibleToast = toast;
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show(toast);
};

export const hideToast = (): void => Toast.hide();

const ToastBody = ({ text1, props: { action }, isVisible }: ToastConfigParams<ToastOptions>) => {
    const styles = useStyles();
    if (!isVisible) return null;
    return (
        <Row wraps justify="flex-end" role="status" style={styles.toast}>
            <Text variant="small" color="page" grows style={styles.message}>
                {text1}
            </Text>
            {action && (
                <Touchable
                    style={styles.action}
                    onPress={() => {
                        hideToast();
                        action.onPress();
                    }}
                >
                    <Text variant="button" color="page" style={styles.actionLabel}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </Row>
    );
};

const CONFIG = { notice: (params: ToastConfigParams<ToastOptions>) => <ToastBody {...params} /> };

export const Toasts = () => {
    const { top, bottom } = useSafeAreaInsets();
    const { hasShortLines } = useTheme();
    return (
        <Toast
            type="notice"
            config={CONFIG}
            topOffset={top + EDGE_OFFSET}
            bottomOffset={bottom + (hasShortLines ? TWO_ROW_FOOTER_OFFSET : EDGE_OFFSET)}
            keyboardOffset={EDGE_OFFSET}
        />
    );
};

/** For a Modal, which covers the root's toasts. On unmount, a visible toast moves to the host below. */
export const ModalToasts = () => {
    useEffect(
        () => () => {
            if (visibleToast) Toast.show(visibleToast);
        },
        [],
    );
    return <Toasts />;
};
