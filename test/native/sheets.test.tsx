import { act, render, renderHook, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { useActionSheet } from '@src/components/modals/Sheet/useActionSheet';
import { showToast, Toasts } from '@src/components/modals/Toasts/Toasts';
import { I18nextProvider } from 'react-i18next';
import { translatorFor } from '@src/i18n/translator';

jest.useFakeTimers();

const Root = ({ hasSheet }: { hasSheet: boolean }) => (
    <I18nextProvider i18n={translatorFor('en')}>
        <Toasts />
        {hasSheet && <Sheet title="Water" onClose={jest.fn()} />}
    </I18nextProvider>
);

const showToastOverSheet = async () => {
    render(<Root hasSheet />);
    await act(async () => showToast('Saved'));
};

test('a toast is rendered inside the open modal', async () => {
    await showToastOverSheet();

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
});

test('a visible toast outlasts the sheet', async () => {
    await showToastOverSheet();
    screen.rerender(<Root hasSheet={false} />);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast does not return when the sheet closes', async () => {
    await showToastOverSheet();
    await act(() => jest.advanceTimersByTimeAsync(4000));
    screen.rerender(<Root hasSheet={false} />);

    expect(screen.queryByText('Saved')).toBeNull();
});

test("a sheet's action runs once, and on iOS only after the dismissal", () => {
    const action = jest.fn();
    const { result } = renderHook(useActionSheet);

    act(() => result.current.closeAndRun(action));
    expect(action).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));

    result.current.sheetProps.onDismiss();
    expect(action).toHaveBeenCalledTimes(1);
});
