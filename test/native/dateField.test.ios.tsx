import { render, screen } from '@testing-library/react-native';
import { DateField } from '@src/components/fields/DateField/DateField';
import { FormatContext, formatFor } from '@src/i18n/format';

jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });

test("the time picker gets today's date, whose UTC offset Hermes knows", () => {
    render(
        <FormatContext value={formatFor('es', 'kg', { localeTags: ['es-AR'] })}>
            <DateField mode="time" label="Hora" value="13:30" onChange={jest.fn()} />
        </FormatContext>,
    );
    expect(screen.getByLabelText('Hora').props.value).toEqual(new Date(2027, 0, 7, 13, 30));
});
