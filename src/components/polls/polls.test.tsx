import { screen } from '@testing-library/react-native';

import type { PollResponse, Role } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { PollFormScreen } from './PollFormScreen';
import { PollScreen } from './PollScreen';
import { PollsScreen } from './PollsScreen';

function createOptions(gymCount: number | null, pierCount: number | null) {
  return [
    { id: 'gym', label: 'A gym', voteCount: gymCount },
    { id: 'pier', label: 'A pier', voteCount: pierCount },
  ];
}

const POLL: PollResponse = {
  id: 'poll-1',
  question: 'What should we build?',
  options: createOptions(null, null),
  perHouse: true,
  liveResults: false,
  quorumPercent: null,
  quorumCount: null,
  closesAt: '2027-05-13T18:00:00Z',
  status: 'open',
  voteCount: 4,
  eligibleCount: 30,
  canVote: true,
  hasVoted: false,
  myOptionId: null,
  createdAt: '2027-05-01T09:00:00Z',
};

async function renderPoll(overrides: Partial<PollResponse> = {}, role: Role = 'owner') {
  mockApi({ 'GET /polls/poll-1': { ...POLL, ...overrides } });
  await renderScreen(PollScreen, { role, params: { id: POLL.id } });
  await screen.findByText(POLL.question);
}

describe('poll list', () => {
  beforeEach(() => mockApi({ 'GET /polls': createPage([POLL]) }));

  test('shows the days left and the turnout', async () => {
    await renderScreen(PollsScreen);

    expect(await screen.findByText('Open · 3 days left')).toBeVisible();
    expect(screen.getByText('4 of 30 houses have voted')).toBeVisible();
  });

  test('has no Drafts tab for a resident', async () => {
    await renderScreen(PollsScreen);
    await screen.findByText(POLL.question);

    expect(screen.queryByText('Drafts')).toBeNull();
  });
});

describe('results', () => {
  test('are absent while hidden', async () => {
    await renderPoll();

    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('are percentages of the votes cast', async () => {
    await renderPoll({ liveResults: true, options: createOptions(3, 1) });

    expect(screen.getByRole('radio', { name: /A gym/ })).toHaveTextContent(/75%/);
  });

  test.each([
    [1, 3, 'Result: A pier'],
    [2, 2, 'The result is a tie'],
    [0, 0, 'Nobody voted'],
  ])('of %i and %i votes read "%s"', async (gymCount, pierCount, expectedText) => {
    await renderPoll({ status: 'closed', options: createOptions(gymCount, pierCount) });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('voting', () => {
  test('is disabled until an option is selected', async () => {
    await renderPoll();

    expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  });

  test('is disabled offline', async () => {
    await renderPoll();
    await pressButton('A gym');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  });

  test('ends at closesAt on an open screen', async () => {
    await renderPoll({ closesAt: '2027-05-10T09:00:20Z' });

    await advanceTime(30_000);

    expect(screen.queryByRole('button', { name: 'Vote' })).toBeNull();
  });

  test('changes a vote without Change vote being pressed first', async () => {
    await renderPoll({ hasVoted: true, myOptionId: 'gym' });

    await pressButton('A pier');
    await pressButton('Save new vote');

    expect(listCalls('PUT /polls/poll-1/vote')[0]?.body).toEqual({ optionId: 'pier' });
  });

  test('warns a new owner that the vote replaces the previous one', async () => {
    await renderPoll({ hasVoted: true });

    expect(screen.getByText(/Your vote will replace that one/)).toBeVisible();
  });
});

test('only the closing time of an open poll is editable', async () => {
  await renderPoll({ canVote: false }, 'manager');

  await pressButton('Actions');
  expect(screen.queryByText('Edit')).toBeNull();
  await pressButton('Change closing time');
  await pressButton(/13 May/);
  await pressButton('14');
  await pressButton('Save');

  expect(listCalls('PATCH /polls/poll-1')[0]?.body).toEqual({
    closesAt: '2027-05-14T18:00:00.000Z',
  });
});

describe('poll form', () => {
  beforeEach(async () => {
    await renderScreen(PollFormScreen, { role: 'manager' });
    await typeText('Question', 'Which trees?');
    await typeText('Option 1', 'Lindens');
    await typeText('Option 2', 'Maples');
  });

  test('sends the options that remain after a removal', async () => {
    await pressButton('Add option');
    await typeText('Option 3', 'Oaks');
    await pressButton('Remove option 1');

    await pressButton('Save draft');

    expect(listCalls('POST /polls')[0]?.body.options).toEqual([
      { label: 'Maples' },
      { label: 'Oaks' },
    ]);
  });

  test('shows the server error of the option list', async () => {
    const fields = { options: 'Each option must be different.' };
    mockApi({ 'POST /polls': createErrorReply(422, 'invalid', 'Check the form.', fields) });

    await pressButton('Save draft');

    expect(await screen.findByText(fields.options)).toBeVisible();
  });
});

describe('quorum', () => {
  const quorum = { quorumPercent: 50, quorumCount: 15 };

  test('an open poll says how many votes are missing', async () => {
    await renderPoll(quorum);

    expect(screen.getByText('11 more votes are needed')).toBeVisible();
  });

  test('a closed poll below it has no winner', async () => {
    await renderPoll({ ...quorum, status: 'closed', options: createOptions(3, 1) });

    expect(screen.getByText('No quorum')).toBeVisible();
    expect(screen.queryByText('Result: A gym')).toBeNull();
  });
});
