import { appendParticle } from './korean-particles';

it.each([
  ['치과', '치과를'],
  ['약속', '약속을'],
  ['“저녁 약속”', '“저녁 약속”을'],
  ['회의실 2', '회의실 2를'],
  ['회의실 3', '회의실 3을'],
  ['아이폰 10', '아이폰 10을'],
  ['Mina', 'Mina를'],
  ['Ben', 'Ben을'],
  ['Jane', 'Jane을'],
  ['Jack', 'Jack을'],
  ['Mark', 'Mark를'],
  ['Peter', 'Peter를'],
  ['PT', 'PT를'],
  ['PR', 'PR을'],
  ['생일 🎂', '생일 🎂을'],
])('gives "%s" its object particle', (text, expectedText) => {
  expect(appendParticle(text, '을/를')).toBe(expectedText);
});

it.each([
  ['금요일', '금요일로'],
  ['2시 30분', '2시 30분으로'],
  ['플랜 1', '플랜 1로'],
  ['플랜 6', '플랜 6으로'],
  ['Google', 'Google로'],
  ['Zoom', 'Zoom으로'],
])('gives "%s" 로 after a vowel or ㄹ, and 으로 otherwise', (text, expectedText) => {
  expect(appendParticle(text, '으로/로')).toBe(expectedText);
});
