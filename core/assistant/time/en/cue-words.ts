import { buildPattern } from '../build-pattern';
import type { CueWords } from '../time-grammar';
import { splitWords } from '../word-lists';

function matchWords(list: string): RegExp {
  return buildPattern`\b${splitWords(list)}s?\b`;
}

const MORNING = matchWords('breakfast, wake, wakeup, waking, get up, sunrise, morning');
const MIDDAY = matchWords('lunch, luncheon, brunch');
const AFTERNOON = matchWords('afternoon, after school, matinee');
const EVENING = matchWords(`dinner, supper, drinks, happy hour, after work, sunset, evening`);
const NIGHT = matchWords('night, tonight, bedtime, to bed, to sleep');

export const EN_CUE_WORDS: CueWords = {
  dayParts: [
    { pattern: MORNING, dayPart: 'morning' },
    { pattern: MIDDAY, dayPart: 'midday' },
    { pattern: AFTERNOON, dayPart: 'afternoon' },
    { pattern: EVENING, dayPart: 'evening' },
    { pattern: NIGHT, dayPart: 'night' },
  ],
  daytime: matchWords(`meeting, standup, stand-up, sync, interview, presentation, workshop, seminar,
    conference, appointment, clinic, dentist, dental, doctor, dr, hospital, checkup, check-up, vet,
    physio, physical, dermatologist, pediatrician, optometrist, bank, exam, test, inspection,
    planning, retro, demo, kickoff, 1:1, \\w+ review, therapy, consultation`),
  anyHour: matchWords('flight, fly, flying, plane, train, ktx, ferry, airport, alarm'),
  allDay: matchWords(`birthday, bday, anniversary, anniversaries, day off, payday, christmas,
    thanksgiving, easter, chuseok`),
  multiDay: matchWords('trip, holiday, vacation, getaway, honeymoon, travel, pto, annual leave'),
  timed: matchWords('party, meeting, call, planning, appointment, shopping'),
};
