import { PinMap } from '@/device/map';
import '@/i18n';
import { ActionsContext } from '@/modes/dispatcher/components/board/board-context';
import { Schedule } from '@/modes/dispatcher/components/board/schedule';
import { useSession } from '@/stores/session';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { sessionOf } from './sessions';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapKey: { ios: true, android: true } } } }));
jest.mock('@/api/use-api-query', () => ({ useApiQuery: () => ({}) }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google' };
});

const DATE = '2027-03-08';

const technicians = Array.from({ length: 100 }, (_, number) => ({
  id: `technician ${number}`,
  displayName: `Technician ${number}`,
  active: true,
  shiftStart: '08:00',
  capacityMin: 480,
  workingWeekdays: [1],
  days: [
    {
      date: DATE,
      loadMin: 60,
      absence: null,
      stops: [
        {
          id: `stop ${number}`,
          number,
          status: 'assigned',
          siteLabel: `Store ${number}`,
          serviceName: 'Repair',
          scheduledStart: `${DATE}T08:00:00.000Z`,
          scheduledEnd: `${DATE}T09:00:00.000Z`,
          travelMinEst: 0,
          lateRisks: [],
        },
      ],
    },
  ],
}));

beforeEach(() => {
  jest.useFakeTimers();
  useSession.setState({ session: sessionOf('dispatcher') });
});

it('draws only the technicians in view, and opens a stop by tap', async () => {
  const actions = { openStop: jest.fn() };
  render(
    <ActionsContext value={actions}>
      <Schedule technicians={technicians} dates={[DATE]} />
    </ActionsContext>,
  );
  const [frame, textLine] = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent(textLine, 'layout', { nativeEvent: { layout: { height: 16 } } });
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.getAllByRole('button', { name: /^Round of/ })).toHaveLength(5);
  fireEvent.press(screen.getByRole('button', { name: /Store 1,.*09:00 – 10:00/ }));
  expect(actions.openStop).toHaveBeenCalledWith(technicians[1].days[0].stops[0], DATE);
});

it('shows pins on a Google map, and does not take a tap on one for placing another', () => {
  const [onPinPress, onPlace] = [jest.fn(), jest.fn()];
  const pin = { id: 'bakery', position: { lat: 47, lng: 2 }, label: 'Bakery', tone: 'info', number: 1 };
  render(<PinMap label="Map" className="h-56" pins={[pin]} onPinPress={onPinPress} onPlace={onPlace} />);
  const map = screen.getByLabelText('Map');
  expect(map).toHaveProp('provider', 'google');

  fireEvent.press(screen.getByLabelText('Bakery'));
  fireEvent.press(map, {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 47, longitude: 2 } },
  });
  fireEvent.press(map, { nativeEvent: { coordinate: { latitude: 48, longitude: 3 } } });
  expect(onPinPress.mock.calls).toEqual([['bakery']]);
  expect(onPlace.mock.calls).toEqual([[{ lat: 48, lng: 3 }]]);
});
