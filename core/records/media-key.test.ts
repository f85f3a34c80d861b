import { parseMediaKey } from './media-key';

it("parses the user's own key", () => {
  expect(parseMediaKey('user-1', 'users/user-1/photos/4f1c-9.jpg')).toEqual({
    kind: 'photos',
    extension: 'jpg',
  });
});

it.each([
  '',
  'users/user-1/',
  'users/user-1/photos/',
  'users/user-2/photos/a.jpg',
  'users/user-10/photos/a.jpg',
  'users/USER-1/photos/a.jpg',
  'users/user-1/../user-2/photos/a.jpg',
  'users/user-1/photos/../../user-2/photos/a.jpg',
  'users/user-1/photos/..%2F..%2Fuser-2%2Fphotos%2Fa.jpg',
  'users/user-1/photos/..\\a.jpg',
  'users/user-2/users/user-1/photos/a.jpg',
  '/users/user-1/photos/a.jpg',
  'users/user-1/photos//a.jpg',
  'users/user-1/photos/a.jpg?acl',
  'users/user-1/photos/a.jpg\n',
  'users/user-1/videos/a.jpg',
])('rejects the key %j', (key) => {
  expect(parseMediaKey('user-1', key)).toBeNull();
});
