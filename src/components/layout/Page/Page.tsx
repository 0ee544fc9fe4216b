import {
    DrawerActions,
    useNavigation,
    type NavigationProp,
    type ParamListBase,
} from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@src/theme/theme';
import { Form } from '../../fields/Form/Form';
import { TopBar } from '../../navigation/TopBar/TopBar';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { Row } from '../Stack/Stack';
import { useStyles } from './Page.styles';

interface PageProps {
    title: string;
    /** Replaces the menu or back button; `null` shows none. */
    leading?: IconButtonProps | null;
    actions?: IconButtonProps[];
    /** Pinned under the top bar. */
    header?: ReactNode;
    /** With `hasShortLines`, `header` scrolls with the content instead of staying pinned. */
    unpinsHeader?: boolean;
    /** Pinned under `header`. With `hasShortLines` it leads the content, which scrolls to it. */
    notice?: ReactNode;
    /** Pinned above the keyboard or home bar. Give its buttons `grows`. */
    footer?: ReactNode;
    /** Small print above the footer. With `hasShortLines` it ends the scrolling content instead. */
    footnote?: ReactNode;
    /** Off for content that scrolls by itself, which then sets its own padding. */
    scrolls?: boolean;
    scrollRef?: RefObject<ScrollView | null>;
    children: ReactNode;
}

export const Page = ({
    title,
    leading,
    actions = [],
    header,
    unpinsHeader = false,
    notice,
    footer,
    footnote,
    scrolls = true,
    scrollRef,
    children,
}: PageProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { hasShortLines } = useTheme();
    const { bottom, left, right } = useSafeAreaInsets();
    const navigation = useNavigation<NavigationProp<ParamListBase>>();

    const ownScrollRef = useRef<ScrollView>(null);
    const scrollViewRef = scrollRef ?? ownScrollRef;
    const scrollToTop = () => scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    const isHeaderScrolling = unpinsHeader && hasShortLines;

    const usualLeading: IconButtonProps =
        navigation.getState().type === 'drawer'
            ? {
                  icon: 'menu',
                  label: t('common.openMenu'),
                  repeats: true,
                  onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
              }
            : { icon: 'chevron-back', label: t('common.back'), onPress: () => navigation.goBack() };

    return (
        <View style={[styles.page, { paddingBottom: bottom }]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <Form>
                    <TopBar
                        title={title}
                        leading={leading === undefined ? usualLeading : leading}
                        actions={actions}
                    />
                    <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
                        {!!header && !isHeaderScrolling && (
                            <View style={[styles.column, styles.header]}>{header}</View>
                        )}
                        {!!notice && !hasShortLines && (
                            <View style={[styles.column, styles.header]}>{notice}</View>
                        )}
                        {scrolls ? (
                            <ScrollView
                                ref={scrollViewRef}
                                tabIndex={0}
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={[styles.column, styles.content]}
                            >
                                {isHeaderScrolling && header}
                                {!!notice && hasShortLines && (
                                    <View onLayout={scrollToTop}>{notice}</View>
                                )}
                                {children}
                                {hasShortLines && footnote}
                            </ScrollView>
                        ) : (
                            <View style={[styles.column, styles.fill]}>{children}</View>
                        )}
                        {!!footer && (
                            <Row wraps style={[styles.column, styles.footer]}>
                                {!!footnote && !hasShortLines && (
                                    <View style={styles.column}>{footnote}</View>
                                )}
                                {footer}
                            </Row>
                        )}
                    </View>
                </Form>
            </KeyboardAvoidingView>
        </View>
    );
};
