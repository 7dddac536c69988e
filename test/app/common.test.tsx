import '../../src/i18n';

import {zodResolver} from '@hookform/resolvers/zod';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {Modal} from 'react-native';
import {z} from 'zod';
import {AppErrorBoundary} from '../../src/components/common/AppErrorBoundary';
import {Button} from '../../src/components/common/Button';
import {CodeInput} from '../../src/components/common/CodeInput';
import {DateField} from '../../src/components/common/DateField';
import {FormNumberField} from '../../src/components/common/FormNumberField';
import {OverlayHost} from '../../src/components/common/OverlayHost';
import {Sheet} from '../../src/components/common/Sheet';
import {Stepper} from '../../src/components/common/Stepper';
import {Text} from '../../src/components/common/Text';
import {TimeField} from '../../src/components/common/TimeField';
import {errorText} from '../../src/i18n/errorText';
import {provideServices} from '../../src/services';
import {showToast} from '../../src/utils/toast';

const wrapper = ({children}) => (
  <>
    {children}
    <OverlayHost root />
  </>
);

const show = element => render(element, {wrapper});
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a button that is working takes no second press', async () => {
  const onPress = jest.fn();
  show(<Button label="Mentés" loading onPress={onPress} />);
  await press('Mentés');
  expect(onPress).not.toHaveBeenCalled();
});

test('a code is complete at six digits, however it was pasted', () => {
  const onComplete = jest.fn();
  show(
    <CodeInput
      label="Kód"
      value=""
      onChange={jest.fn()}
      onComplete={onComplete}
    />,
  );
  type('Kód', '12345');
  type('Kód', 'Kódod: 012 345');
  expect(onComplete.mock.calls).toEqual([['012345']]);
});

test('a stepper stops at its limits', async () => {
  const onChange = jest.fn();
  show(
    <Stepper
      label="Hossz"
      value={5}
      min={5}
      max={12}
      step={10}
      onChange={onChange}
    />,
  );
  await press('Hossz: kevesebb');
  await press('Hossz: több');
  expect(onChange.mock.calls).toEqual([[12]]);
});

describe('a time field', () => {
  async function open() {
    const onChange = jest.fn();
    show(<TimeField label="Kezdés" value="09:00" onChange={onChange} />);
    await press('Kezdés: 9:00');
    return onChange;
  }

  test('takes an hour and then a minute', async () => {
    const onChange = await open();
    await press('14 óra', 'radio');
    await press('14:45', 'radio');
    expect(onChange.mock.calls).toEqual([['14:45']]);
    expect(screen.queryByText('Perc')).toBeNull();
  });

  test.each([
    ['7', '07:00'],
    ['937', '09:37'],
    ['0005', '00:05'],
    ['23.59', '23:59'],
    [' 9:05 ', '09:05'],
  ])('reads "%s" as %s', async (typed, time) => {
    const onChange = await open();
    type('Pontos idő', typed);
    await press('Kész');
    expect(onChange).toHaveBeenCalledWith(time);
  });

  test.each(['', '24:00', '9:60', '9:5', 'dél'])(
    'refuses "%s"',
    async typed => {
      const onChange = await open();
      type('Pontos idő', typed);
      await press('Kész');
      expect(onChange).not.toHaveBeenCalled();
      expect(screen.getByText(/0:00 és 23:59 között/)).toBeOnTheScreen();
    },
  );
});

test('a date field keeps to its range and crosses the year', async () => {
  const onChange = jest.fn();
  show(
    <DateField
      label="Nap"
      value={undefined}
      today="2027-12-30"
      min="2027-12-30"
      max="2028-01-05"
      onChange={onChange}
    />,
  );
  await press('Nap: Válassz');
  expect(screen.getByRole('radio', {name: /dec\. 30\..*, ma$/})).toBeEnabled();
  await press(/dec\. 29\./, 'radio');
  await press('Következő hónap');
  await press(/jan\. 6\./, 'radio');
  await press(/jan\. 5\./, 'radio');
  expect(onChange.mock.calls).toEqual([['2028-01-05']]);
});

test('a number field keeps what was typed, and follows a reset', async () => {
  const onSave = jest.fn();
  function PriceForm() {
    const {control, handleSubmit, reset} = useForm({
      resolver: zodResolver(z.object({price: z.number('required')})),
      defaultValues: {price: 5000},
    });
    return (
      <>
        <FormNumberField control={control} name="price" label="Ár" unit="huf" />
        <Button label="Mentés" onPress={handleSubmit(form => onSave(form))} />
        <Button label="Mégse" onPress={() => reset()} />
      </>
    );
  }
  show(<PriceForm />);

  type('Ár', 'sok');
  await press('Mentés');
  expect(screen.getByText(errorText('required'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Ár')).toHaveDisplayValue('sok');

  type('Ár', '6.000');
  await press('Mentés');
  expect(onSave.mock.calls).toEqual([[{price: 6000}]]);

  await press('Mégse');
  expect(screen.getByLabelText('Ár')).toHaveDisplayValue('5000');
});

test('a sheet with typed text asks before closing, from inside its modal', async () => {
  const onClose = jest.fn();
  show(<Sheet title="Jegyzet" dirty onClose={onClose} />);
  const sheet = screen.UNSAFE_getByType(Modal);

  await press('Bezárás');
  expect(within(sheet).getByText('Elveted a módosításokat?')).toBeOnTheScreen();
  await press('Mégse');
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => fireEvent(sheet, 'requestClose'));
  await press('Elvetés');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a toast outlives the sheet that raised it, and ends with its action', async () => {
  const onPress = jest.fn();
  provideServices({device: {}});
  show(<Sheet title="Lemondás" onClose={jest.fn()} />);
  act(() =>
    showToast({text: 'Lemondva', action: {label: 'Visszavonás', onPress}}),
  );
  expect(screen.getAllByText('Lemondva')).toHaveLength(1);

  screen.rerender(<Text>Ma</Text>);
  await press('Visszavonás');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Lemondva')).toBeNull();
});

test('a toast stays as long as her accessibility settings ask', async () => {
  provideServices({device: {timeToAct: async () => 30_000}});
  show(<Text>Ma</Text>);
  await act(async () => showToast({text: 'Elmentve'}));
  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.getByText('Elmentve')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByText('Elmentve')).toBeNull();
});

test('a crashed screen can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return <Text>Ma</Text>;
  }
  show(
    <AppErrorBoundary>
      <Fragile />
    </AppErrorBoundary>,
  );
  expect(screen.getByText('Valami elromlott')).toBeOnTheScreen();

  isBroken = false;
  await press('Újrapróbálás');
  expect(screen.getByText('Ma')).toBeOnTheScreen();
  log.mockRestore();
});
