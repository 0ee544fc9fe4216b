import { render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import { translatorFor } from '@src/i18n/translator';
import { createTheme, ThemeContext } from '@src/theme/theme';

const renderAtDoubleScale = (element: ReactNode) =>
    render(
        <ThemeContext value={createTheme('light', 'bronze', { width: 320, fontScale: 2 })}>
            <I18nextProvider i18n={translatorFor('en')}>{element}</I18nextProvider>
        </ThemeContext>,
    );

test('a button label follows the system font scale up to 2', () => {
    renderAtDoubleScale(<Button label="Save" onPress={jest.fn()} />);

    expect(screen.getByText('Save').props).toMatchObject({
        allowFontScaling: true,
        maxFontSizeMultiplier: 2,
    });
});

test('maxScale limits the line height as well as the font size', () => {
    renderAtDoubleScale(<Text maxScale={1.25}>Rest</Text>);

    expect(screen.getByText('Rest')).toHaveProp('allowFontScaling', false);
    expect(screen.getByText('Rest')).toHaveStyle({ fontSize: 20, lineHeight: 26 });
});

test('the title of a sheet scrolls with its content', async () => {
    renderAtDoubleScale(<Sheet title="Water" onClose={jest.fn()} />);

    expect(await within(screen.UNSAFE_getByType(ScrollView)).findByText('Water')).toBeOnTheScreen();
});
