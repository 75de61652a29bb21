import { NoConnectionError } from '@/api/http-transport';
import {
  FormSheet,
  MoneyField,
  Sheet,
  SplitView,
  TextField,
  toast,
  ToastHost,
  useAppForm,
} from '@/components/kit';
import { i18n } from '@/i18n';
import { useSession } from '@/stores/session';
import { ApiError, moneyInput, requiredText } from '@roundbook/contract';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal, Platform, View } from 'react-native';
import { z } from 'zod';
import { sessionOf } from './sessions';

const schema = z.object({ name: requiredText(), rate: moneyInput });

function ContractSheet({ save = jest.fn(), onClose = jest.fn(), version = 3, name = 'Ovens' }) {
  const form = useAppForm({
    schema,
    defaultValues: { name, rate: '60.00' },
    version,
    onSubmit: save,
  });
  return (
    <FormSheet form={form} title="Contract" onClose={onClose}>
      <TextField form={form} name="name" label="Name" />
      <MoneyField form={form} name="rate" label="Rate" />
    </FormSheet>
  );
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const refusal = (status, body) =>
  new ApiError(status, { message: 'Refused', fields: [], details: {}, ...body });

beforeEach(async () => {
  jest.useFakeTimers();
  useSession.setState({ session: sessionOf('manager') });
  await i18n.changeLanguage('en');
});

it('words problems in the user’s language, and saves nothing', async () => {
  const save = jest.fn();
  await i18n.changeLanguage('fr');
  render(<ContractSheet save={save} />);
  await type('Name', ' ');
  await type('Rate', '200 000');
  await press('Enregistrer');
  expect(screen.getByText('Obligatoire')).toBeOnTheScreen();
  expect(screen.getByText('100000 au maximum')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

it('shows the server’s errors, also those of a field that is not on screen', async () => {
  const fields = [
    { path: 'name', message: 'Already in use' },
    { path: 'clientId', message: 'This client is archived' },
  ];
  render(
    <ContractSheet save={jest.fn().mockRejectedValue(refusal(400, { code: 'invalidInput', fields }))} />,
  );
  await press('Save');
  expect(screen.getByText('Already in use')).toBeOnTheScreen();
  expect(screen.getByText(/This client is archived/)).toBeOnTheScreen();
});

it('keeps what was typed when there is no connection', async () => {
  render(<ContractSheet save={jest.fn().mockRejectedValue(new NoConnectionError())} />);
  await type('Rate', '45,5');
  await press('Save');
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('45,5');
});

it('says that someone else changed the record, then saves both people’s changes', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce(refusal(409, { code: 'versionConflict', details: { current: { version: 4 } } }));
  render(<ContractSheet save={save} version={3} />);
  await type('Rate', '45,5');
  screen.rerender(<ContractSheet save={save} version={4} name="Fridges" />);
  await press('Save');
  expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();
  await press('Save');
  const typed = { name: 'Ovens', rate: '45.50' };
  expect(save.mock.calls).toEqual([
    [typed, { version: 3 }],
    [{ ...typed, name: 'Fridges' }, { version: 4 }],
  ]);
});

it('saves once on a double tap', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  render(<ContractSheet save={save} />);
  await press('Save');
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);
});

it('asks before discarding what was typed', async () => {
  const onClose = jest.fn();
  render(<ContractSheet onClose={onClose} />);
  await type('Name', 'Fridges');
  await press('Close');
  await press('Keep editing');
  await wait(100);
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  // iOS freezes if a modal closes together with the one over it.
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await wait(100);
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('rotation', () => {
  const resizeWindow = (width, height) =>
    act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));

  it.each([
    [390, 844],
    [844, 390],
  ])('keeps the text of a form nested in a sheet, from %i by %i', async (width, height) => {
    resizeWindow(width, height);
    render(
      <Sheet title="Client" onClose={jest.fn()}>
        <ContractSheet />
      </Sheet>,
    );
    await type('Name', 'Fridges');
    resizeWindow(height, width);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fridges');
  });

  it('keeps the text of a form opened from a tablet’s detail pane', async () => {
    resizeWindow(1180, 820);
    render(<SplitView list={null} detail={<ContractSheet />} />);
    await type('Name', 'Fridges');
    resizeWindow(820, 1180);
    resizeWindow(1180, 820);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fridges');
  });
});

it('shows a toast over an open sheet, and keeps it when the sheet closes', async () => {
  const wrapper = ({ children }) => (
    <View>
      <ToastHost />
      {children}
    </View>
  );
  render(<ContractSheet />, { wrapper });
  act(() => toast.success('Contract saved'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Contract saved')).toBeOnTheScreen();
  screen.rerender(<View />);
  expect(screen.getByText('Contract saved')).toBeOnTheScreen();
  await wait(3500);
  expect(screen.queryByText('Contract saved')).toBeNull();
});
