import { screen } from '@testing-library/react-native';

import { CommentItem } from '@/components/posts/CommentItem';
import type { CommentResponse, ReportResponse, Role } from '@/http/generated/api.schemas';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';
import { ReportsScreen } from './ReportsScreen';

const AUTHOR = {
  authorId: 'neighbour',
  authorName: 'Mariana',
  authorHouseNumber: '14',
  createdAt: '2027-05-10T07:00:00Z',
};
const COMMENT: CommentResponse = {
  ...AUTHOR,
  id: 'comment-1',
  postId: 'post-1',
  authorRole: 'owner',
  text: 'Buy my fences',
  hidden: false,
};
const REPORT: ReportResponse = {
  ...AUTHOR,
  id: 'report-1',
  postId: COMMENT.postId,
  commentId: COMMENT.id,
  postTitle: 'Fair',
  text: COMMENT.text,
  isEdited: false,
  reason: 'spam',
  details: '',
  reporterName: 'Oksana',
  status: 'open',
  resolvedAt: null,
};

describe('comment menu', () => {
  async function openMenu(role: Role, overrides: Partial<CommentResponse> = {}) {
    await renderScreen(() => <CommentItem comment={{ ...COMMENT, ...overrides }} />, { role });
    await pressButton('Actions for the comment by Mariana');
  }

  test('reports the comment with the chosen reason', async () => {
    await openMenu('resident');

    await pressButton('Report');
    await pressButton('Insults or threats');
    await pressButton('Send report');

    expect(listCalls('POST /reports')[0]?.body).toMatchObject({
      postId: 'post-1',
      commentId: 'comment-1',
      reason: 'abuse',
    });
  });

  test('blocks the author after a confirmation', async () => {
    await openMenu('resident');

    await pressButton('Block author');
    await pressButton('Block');

    expect(listCalls('PUT /blocked-authors/neighbour')).toHaveLength(1);
  });

  test('cannot block staff', async () => {
    await openMenu('resident', { authorRole: 'manager' });

    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(screen.queryByText('Block author')).toBeNull();
  });

  test('offers only Delete to the author', async () => {
    await openMenu('resident', { authorId: 'resident' });

    expect(screen.getByText('Delete comment')).toBeOnTheScreen();
    expect(screen.queryByText(/Report|Block author/)).toBeNull();
  });

  test.each([
    [false, 'Hide from residents'],
    [true, 'Show again'],
  ])('with hidden=%s offers a manager "%s"', async (hidden, label) => {
    await openMenu('manager', { hidden });

    await pressButton(label);

    expect(listCalls('PATCH /posts/post-1/comments/comment-1')[0]?.body).toEqual({
      hidden: !hidden,
    });
  });
});

describe('report queue', () => {
  beforeEach(() => mockApi({ 'GET /reports': createPage([REPORT]) }));

  test('dismisses a report', async () => {
    await renderScreen(ReportsScreen, { role: 'manager' });

    await pressButton('Dismiss');

    expect(listCalls('PUT /reports/report-1/status')[0]?.body).toEqual({ status: 'dismissed' });
  });

  test('opens the post of a reported comment', async () => {
    const { getPathname } = await renderScreen(ReportsScreen, { role: 'manager' });

    await pressButton(/Buy my fences/);

    expect(getPathname()).toBe('/posts/post-1');
  });
});

test('a blocked author can be unblocked', async () => {
  mockApi({ 'GET /blocked-authors': createPage([AUTHOR]) });
  await renderScreen(BlockedAuthorsScreen);

  await pressButton('Unblock');

  expect(listCalls('DELETE /blocked-authors/neighbour')).toHaveLength(1);
});
