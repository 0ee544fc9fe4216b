import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { TARGET_SIZE } from '@src/theme/metrics';
import { estimateTextWidth } from '@src/theme/textScale';
import { useTheme } from '@src/theme/theme';
import { IconButton, type IconButtonProps } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import { SHOULDER_WIDTH, TAB_HEIGHT, TAB_MAX_WIDTH, useStyles } from './TopBar.styles';

/** A browser has no status bar, and the tab still needs something to hang from. */
const MIN_BAND = 8;
/** The width between the buttons that the shoulders take from the title. */
const TITLE_INSET = 64;
/** The largest scales at which the title fits in `TAB_HEIGHT`. */
const MAX_TITLE_SCALES = { oneLine: 1.5, twoLines: 1.1 };
/** In a narrower window, two actions leave too little width for a centred title. */
const MIN_CENTRED_WIDTH = 360;

const SHOULDERS = {
    left: 'M0 0 C6 0 4 10 10 10 H11 V-1 H0 Z',
    right: 'M10 0 C4 0 6 10 0 10 H-1 V-1 H10 Z',
};

const Shoulder = ({ side }: { side: keyof typeof SHOULDERS }) => (
    <View aria-hidden>
        <Svg
            width={SHOULDER_WIDTH}
            height={TAB_HEIGHT}
            viewBox="0 0 10 10"
            preserveAspectRatio="none"
        >
            <Path d={SHOULDERS[side]} fill={useTheme().colors.accent} />
        </Svg>
    </View>
);

interface TopBarProps {
    title: string;
    leading: IconButtonProps | null;
    actions: IconButtonProps[];
}

export const TopBar = ({ title, leading, actions }: TopBarProps) => {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const isCentred = width >= MIN_CENTRED_WIDTH;
    const sideStyle = { minWidth: TARGET_SIZE * Math.max(1, actions.length) };
    const buttonsWidth = sideStyle.minWidth + (isCentred ? sideStyle.minWidth : TARGET_SIZE);
    const titleWidth = Math.min(width - buttonsWidth, TAB_MAX_WIDTH) - TITLE_INSET;
    const oneLineScale = Math.min(
        titleWidth / estimateTextWidth(title.length, 'heading'),
        MAX_TITLE_SCALES.oneLine,
    );
    const fitsOneLine = oneLineScale >= 1 && !title.includes('\n');
    return (
        <View>
            <View style={[styles.band, { height: Math.max(top, MIN_BAND) }]} />
            <View style={styles.bar}>
                <View style={[styles.side, isCentred && sideStyle]}>
                    {leading && <IconButton {...leading} />}
                </View>
                <View style={styles.tab}>
                    <Shoulder side="left" />
                    <View style={styles.plate}>
                        <View style={styles.titleBox}>
                            <Text
                                variant={fitsOneLine ? 'heading' : 'strong'}
                                color="onAccent"
                                align="center"
                                role="heading"
                                numberOfLines={2}
                                maxScale={fitsOneLine ? oneLineScale : MAX_TITLE_SCALES.twoLines}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                        </View>
                    </View>
                    <Shoulder side="right" />
                </View>
                <View style={[styles.side, sideStyle]}>
                    {actions.map((action) => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </View>
            </View>
        </View>
    );
};
