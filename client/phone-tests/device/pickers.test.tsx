import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DaySelect } from '@/ui/DaySelect';
import { TimeSelect } from '@/ui/TimeSelect';
import { phone } from '../support/native';

const iosView = () => screen.UNSAFE_getByType('RNDateTimePicker');
const system = {
  android: {
    shown: () => new Date(phone.dialogs[0].value),
    pick: (date) => act(async () => phone.dialogs[0].answer({ action: 'dateSetAction', timestamp: date.getTime() })),
    dismiss: () => act(async () => phone.dialogs[0].answer({ action: 'dismissedAction' })),
  },
  ios: {
    shown: () => new Date(iosView().props.date),
    async pick(date) {
      act(() => iosView().props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
}[Platform.OS];

function open(Select, value) {
  const onChange = jest.fn();
  let redraw;
  function Field() {
    [, redraw] = useState();
    return (
      <I18nProvider i18n={i18n}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
          <Select label="When" value={value} onChange={onChange} />
        </SafeAreaInsetsContext>
      </I18nProvider>
    );
  }
  renderRouter({ index: Field });
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  act(() => redraw({}));
  expect(phone.dialogs).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  return onChange;
}

beforeEach(() => {
  phone.dialogs.length = 0;
  i18n.loadAndActivate({ locale: 'en', messages: {} });
});

describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test.each([0, 23])('the day picked at hour %d is the day that the phone showed', async (hour) => {
    const onChange = open(DaySelect, '2027-05-12');
    expect(system.shown().toDateString()).toBe('Wed May 12 2027');
    await system.pick(new Date(2027, 5, 1, hour, 30));
    expect(onChange.mock.calls).toEqual([['2027-06-01']]);
  });

  test('a time is on the wall clock', async () => {
    const onChange = open(TimeSelect, '15:30');
    expect(system.shown().toTimeString()).toMatch(/^15:30/);
    await system.pick(new Date(2001, 0, 15, 8, 5));
    expect(onChange.mock.calls).toEqual([['08:05']]);
  });
});

test('closing the picker changes nothing', async () => {
  const onChange = open(DaySelect, '2027-05-12');
  await system.dismiss();
  expect(onChange).not.toHaveBeenCalled();
});
