import { createExpoPermission } from './expo-permission';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function createPermission(response) {
  const requestResponse = jest.fn(async () => response);
  const permission = createExpoPermission({ getResponse: async () => response, requestResponse });
  return { permission, requestResponse };
}

it.each([
  ['a grant', 'granted', GRANTED],
  ['a permission that was never requested', 'undetermined', UNDETERMINED],
  ['an expired one-time grant', 'undetermined', DENIED],
  ['a permanent denial', 'denied', BLOCKED],
])('reads %s as %s', async (_description, expectedStatus, response) => {
  const { permission } = createPermission(response);

  expect(await permission.getPermission()).toBe(expectedStatus);
});

it('reads a permission that was refused since launch as denied', async () => {
  const { permission } = createPermission(DENIED);

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('denied');
});

it('does not request a granted permission', async () => {
  const { permission, requestResponse } = createPermission(GRANTED);

  await permission.requestPermission();

  expect(requestResponse).not.toHaveBeenCalled();
});
