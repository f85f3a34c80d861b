import { i18n } from './i18n';

it.each(['<b>Tom & Jerry</b>', '{{appName}}', '$t(common.appName)', '$& $1'])(
  'keeps the user text %s as it is',
  (title) => {
    expect(i18n.t('chat.card.overlap', { title })).toBe(`Overlaps ${title}`);
  },
);

it.each([
  ['보미', '보미가'],
  ['솔', '솔이'],
  ['Tom', 'Tom이'],
])('chooses the Korean particle after %s', (assistantName, expected) => {
  expect(i18n.t('chat.thinking', { lng: 'ko', assistantName })).toBe(`${expected} 정리하고 있어요`);
});
