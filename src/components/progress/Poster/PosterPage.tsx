import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Page } from '../../layout/Page/Page';
import { showToast } from '../../modals/Toasts/Toasts';
import { Appear } from '../../ui/Appear/Appear';
import { Button } from '../../ui/Button/Button';
import { useStyles } from './PosterPage.styles';
import { POSTER_DESIGN_WIDTH, PosterScaleContext } from './posterScale';

/** The largest 9:16 size in whole points that fits the layout. */
const fitPosterSize = ({ width, height }: LayoutRectangle) => {
    const unit = Math.floor(Math.min(width / 9, height / 16));
    return { width: 9 * unit, height: 16 * unit };
};

interface PosterPageProps {
    title: string;
    /** Receives the address of a temporary PNG of the poster. */
    onShare: (imageUri: string) => Promise<void>;
    onClose: () => void;
    children: ReactNode;
}

/** Previews `children` as a 9:16 poster, and captures exactly that view for sharing. */
export const PosterPage = ({ title, onShare, onClose, children }: PosterPageProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const posterRef = useRef<View>(null);
    const [size, setSize] = useState({ width: 0, height: 0 });

    const sharePoster = async () => {
        try {
            await onShare(await captureRef(posterRef, { format: 'png' }));
        } catch {
            showToast(t('progress.poster.failed'), { isError: true });
        }
    };

    return (
        <Page
            title={title}
            scrolls={false}
            leading={{ icon: 'close', label: t('common.close'), onPress: onClose }}
            footer={
                <Button
                    grows
                    icon="share-outline"
                    label={t('progress.poster.share')}
                    onPress={() => void sharePoster()}
                />
            }
        >
            <View
                style={styles.stage}
                onLayout={({ nativeEvent }) => setSize(fitPosterSize(nativeEvent.layout))}
            >
                {size.width > 0 && (
                    <Appear style={styles.preview}>
                        <View ref={posterRef} collapsable={false} style={size} testID="poster">
                            <PosterScaleContext value={size.width / POSTER_DESIGN_WIDTH}>
                                {children}
                            </PosterScaleContext>
                        </View>
                    </Appear>
                )}
            </View>
        </Page>
    );
};
