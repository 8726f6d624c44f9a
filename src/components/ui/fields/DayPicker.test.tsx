import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/theme';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderScreen';

import type { DayRange } from './DayGrid';
import { DayPicker } from './DayPicker';

const DAY_MS = 86_400_000;

async function openPicker(day: string | null, range: DayRange = {}, now?: string) {
  const onChange = jest.fn();
  await renderScreen(() => <DayPicker {...range} label="Day" day={day} onChange={onChange} />, {
    now,
  });
  await pressButton(/^Day: /);
  return onChange;
}

describe.each([-DAY_MS, 0, DAY_MS])('with an Intl timezone offset wrong by %d ms', (errorMs) => {
  let formatSpy: jest.SpyInstance;

  beforeEach(() => {
    const { formatToParts } = Intl.DateTimeFormat.prototype;
    formatSpy = jest
      .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
      .mockImplementation(function (this: Intl.DateTimeFormat, date) {
        return formatToParts.call(this, Number(date) + errorMs);
      });
  });
  afterEach(() => formatSpy.mockRestore());

  test('returns the pressed day', async () => {
    const onChange = await openPicker('2027-06-01');

    await pressButton('30');

    expect(onChange.mock.calls).toEqual([['2027-06-30']]);
  });

  test('marks the selected day', async () => {
    await openPicker('2027-06-01');

    expect(screen.getByText('1')).toHaveStyle({ color: PALETTES.light.background });
  });

  test('enables only the days from minDay through maxDay', async () => {
    await openPicker('2027-06-11', { minDay: '2027-06-10', maxDay: '2027-06-12' });

    const enabledDays = screen.getAllByRole('button', { name: /^\d+$/, disabled: false });

    expect(enabledDays.map((button) => button.props.accessibilityLabel)).toEqual([
      '10',
      '11',
      '12',
    ]);
  });
});

test('returns a day of the month that the user stepped to', async () => {
  const onChange = await openPicker('2027-12-31');

  await pressButton('January 2028');
  await pressButton('1');

  expect(onChange.mock.calls).toEqual([['2028-01-01']]);
});

test('without a day, opens the current month of the town', async () => {
  await openPicker(null, {}, '2027-05-31T22:00:00Z');

  expect(screen.getByText('June 2027')).toBeOnTheScreen();
});

test.each([
  [undefined, 'June 2028'],
  ['2027-09-15', 'September 2027'],
])('with maxDay %s, the year arrow opens %s', async (maxDay, expectedMonth) => {
  await openPicker('2027-06-01', { maxDay });

  await pressButton('Next year');

  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});
