import { canUnassignHelper, canViewPost, getPostAction } from '../../src/utils/conversationRules';
import { buildConversation, CURRENT_USER_ID } from '../support/factories';

const ROLE_FIELDS = { requester: {}, helper: { helperId: CURRENT_USER_ID } };

test.each([
  ['requester', 'open', false, 'assignHelper'],
  ['helper', 'open', false, null],
  ['requester', 'in_progress', true, 'completePost'],
  ['helper', 'in_progress', true, 'completePost'],
  ['requester', 'in_progress', false, null],
  ['helper', 'done', true, 'rate'],
  ['helper', 'done', false, null],
  ['requester', 'closed', true, null],
])(
  'the action of a %s, post %s, isAssignedHelper %s is %s',
  (role, status, isAssignedHelper, expectedAction) => {
    const conversation = buildConversation({
      ...ROLE_FIELDS[role],
      post: { status },
      isAssignedHelper,
    });

    expect(getPostAction(conversation)).toBe(expectedAction);
  },
);

test('a user who has rated has no action', () => {
  const conversation = buildConversation({
    post: { status: 'done' },
    isAssignedHelper: true,
    hasRated: true,
  });

  expect(getPostAction(conversation)).toBeNull();
});

test('a helper cannot be assigned in a read-only conversation', () => {
  expect(getPostAction(buildConversation({ canSend: false }))).toBeNull();
});

test('only the requester can unassign the helper', () => {
  const fields = { post: { status: 'in_progress' }, isAssignedHelper: true };

  expect(canUnassignHelper(buildConversation(fields))).toBe(true);
  expect(canUnassignHelper(buildConversation({ ...fields, ...ROLE_FIELDS.helper }))).toBe(false);
});

test('only its author can view the post across a block', () => {
  expect(canViewPost(buildConversation({ canSend: false }))).toBe(true);
  expect(canViewPost(buildConversation({ canSend: false, ...ROLE_FIELDS.helper }))).toBe(false);
});
