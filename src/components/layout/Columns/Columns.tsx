import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@src/theme/theme';
import { Row } from '../Stack/Stack';

interface ColumnsProps {
    /** At the usual text size. */
    minWidth?: number;
    children: ReactNode;
}

/** Equal columns that wrap when the screen is narrow or the text is large. */
export const Columns = ({ minWidth = 136, children }: ColumnsProps) => {
    const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTheme().fontScale };
    return (
        <Row wraps gap="row" align="stretch">
            {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
        </Row>
    );
};
