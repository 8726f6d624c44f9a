import { screen } from '@testing-library/react-native';

import { computeConsumption } from '@/domain/meters/readings';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { EditReadingScreen } from './EditReadingScreen';
import { MeterScreen } from './MeterScreen';
import { MetersScreen } from './MetersScreen';
import { NewMeterScreen } from './NewMeterScreen';
import { NewReadingScreen } from './NewReadingScreen';

const READING: MeterReadingResponse = {
  id: 'reading-1',
  meterId: 'meter-1',
  period: '2027-04',
  value: 112.5,
  nightValue: null,
  previousValue: 100,
  previousNightValue: null,
  consumption: 12.5,
  nightConsumption: null,
  isRollover: false,
  isMeterReplaced: false,
  oldFinalValue: null,
  oldFinalNightValue: null,
  newInitialValue: null,
  newInitialNightValue: null,
  isBilled: false,
  photos: [],
  correctedAt: null,
  createdAt: '2027-04-26T09:00:00Z',
};

const METER: MeterResponse = {
  id: 'meter-1',
  houseId: 'house-12',
  houseNumber: '12',
  utility: 'water',
  name: null,
  serialNumber: null,
  hasNightZone: false,
  active: true,
  isDue: true,
  duePeriod: '2027-05',
  initialValue: 100,
  initialNightValue: null,
  lastPeriod: READING.period,
  lastValue: READING.value,
  lastNightValue: null,
  lastReading: READING,
};

const SUBMIT_ROUTE = 'POST /meters/meter-1/readings';
const params = { id: METER.id };

function mockReadings(...readings: MeterReadingResponse[]): void {
  mockApi({ 'GET /meters/meter-1/readings': createPage(readings) });
}

beforeEach(() => {
  mockApi({ 'GET /meters': createPage([METER]), 'GET /meters/meter-1': METER });
  mockReadings(READING);
});

test.each([
  ['100,3', 100.1, 0.2],
  ['100.3', 100, 0.3],
  ['1 150', 1000, 150],
  ['99', 100, null],
  ['', 0, null],
  ['5', null, null],
])('computeConsumption(%p, %p) is %p', (text, previousValue, expected) => {
  expect(computeConsumption(text, previousValue)).toBe(expected);
});

test('consumption counts through a rollover', () => {
  expect(computeConsumption('00120', 99850, { dialChange: 'rollover' })).toBe(270);
});

test('consumption adds both meters of a replacement', () => {
  const change = { dialChange: 'replaced', oldFinalText: '4180', newInitialText: '3' } as const;

  expect(computeConsumption('35', 4100, change)).toBe(112);
});

describe('reading form', () => {
  async function submitReading(text: string): Promise<void> {
    await typeText('Reading', text);
    await pressButton('Send');
  }

  test('sends the value as typed, for this month', async () => {
    await renderScreen(NewReadingScreen, { params });

    await submitReading('120,25');

    expect(listCalls(SUBMIT_ROUTE)[0]?.body).toMatchObject({
      value: '120,25',
      nightValue: null,
      period: '2027-05',
    });
  });

  test('requires the night value of a meter with two zones', async () => {
    mockApi({ 'GET /meters/meter-1': { ...METER, utility: 'power', hasNightZone: true } });
    await renderScreen(NewReadingScreen, { params });

    await typeText('Day reading', '120');
    await pressButton('Send');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });

  test('offers the previous month while it has no reading', async () => {
    mockApi({ 'GET /meters/meter-1': { ...METER, lastPeriod: '2027-03' } });
    await renderScreen(NewReadingScreen, { params });

    expect(await screen.findByRole('radio', { name: 'April 2027' })).toBeVisible();
  });

  test('sends the missing previous month first, with grouped digits', async () => {
    mockApi({ 'GET /meters/meter-1': { ...METER, lastPeriod: '2027-03', duePeriod: '2027-04' } });
    await renderScreen(NewReadingScreen, { params });

    await submitReading('1 150');

    expect(listCalls(SUBMIT_ROUTE)[0]?.body).toMatchObject({ value: '1 150', period: '2027-04' });
  });

  test('resends a lower value as a rollover', async () => {
    mockApi({ [SUBMIT_ROUTE]: createErrorReply(422, 'reading_below_previous', 'Lower?') });
    await renderScreen(NewReadingScreen, { params });
    await submitReading('5');

    await pressButton('Its dial passed zero');

    expect(listCalls(SUBMIT_ROUTE).map(({ body }) => body.isRollover)).toEqual([false, true]);
  });

  test('applies a confirmation to one request only', async () => {
    mockApi({ [SUBMIT_ROUTE]: createErrorReply(409, 'unusual_consumption', 'Is it right?') });
    await renderScreen(NewReadingScreen, { params });
    await submitReading('900');

    mockApi({ [SUBMIT_ROUTE]: createErrorReply(503, 'unavailable', 'Try later.') });
    await pressButton('Yes, it’s right');
    await submitReading('9000');

    const flags = listCalls(SUBMIT_ROUTE).map(({ body }) => body.isConfirmed);
    expect(flags).toEqual([false, true, false]);
  });

  test('counts a correction from the value before that reading', async () => {
    await renderScreen(EditReadingScreen, { params: { ...params, readingId: READING.id } });

    await typeText('Reading', '108');

    expect(screen.getByText('8 m³')).toBeVisible();
  });
});

describe('meter', () => {
  const houseId = '7b0f6c1e-5d0a-4c56-9f6e-2f4a8d9c1b3e';

  test('charts the consumption of both zones', async () => {
    mockReadings({ ...READING, nightConsumption: 5 }, { ...READING, id: 'old', period: '2027-03' });
    await renderScreen(MeterScreen, { params });

    expect(await screen.findByLabelText('April 2027: 17,5 m³')).toBeVisible();
  });

  test('does not let a household edit a corrected reading', async () => {
    mockReadings({ ...READING, correctedAt: '2027-04-27T09:00:00Z' });
    await renderScreen(MeterScreen, { params });
    await screen.findByText('April 2027');

    expect(screen.queryByRole('button', { name: /April 2027/ })).toBeNull();
  });

  test('cannot be added by a resident who is not the owner', async () => {
    await renderScreen(MetersScreen, { role: 'resident' });
    await screen.findByText('May 2027: 1 reading to submit');

    expect(screen.queryByRole('button', { name: 'Add a meter' })).toBeNull();
  });

  test('loses its night zone when the utility changes from power', async () => {
    await renderScreen(NewMeterScreen, { params: { houseId } });

    await pressButton('Electricity');
    await pressButton('Day and night zones');
    await pressButton('Gas');
    await pressButton('Save');

    expect(listCalls('POST /meters')[0]?.body).toMatchObject({
      utility: 'gas',
      hasNightZone: false,
    });
  });

  test('is saved although its hidden night field was invalid', async () => {
    await renderScreen(NewMeterScreen, { params: { houseId } });

    await pressButton('Electricity');
    await pressButton('Day and night zones');
    await typeText('Starting night reading (optional)', '1,2,3');
    await pressButton('Day and night zones');
    await pressButton('Save');

    expect(listCalls('POST /meters')[0]?.body).toMatchObject({ initialNightValue: null });
  });
});

test('each export downloads the workbook anew', async () => {
  mockApi({ 'GET /meter-report': { period: '2027-05', houseCount: 5, missingHouseCount: 2 } });
  const { services } = await renderScreen(MetersScreen, { role: 'manager' });
  await screen.findByText('3 of 5');

  await pressButton('Export to Excel');
  await screen.findByRole('button', { name: 'Export to Excel', busy: false });
  await pressButton('Export to Excel');

  const cacheKeys = services.files.downloadFile.mock.calls.map(([source]) => source.cacheKey);
  expect(new Set(cacheKeys).size).toBe(2);
});
