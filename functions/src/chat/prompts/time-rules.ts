/** Describes `timeExpressionSchema`. Some servers never show the JSON Schema to the model. */
export const TIME_RULES = `A Time records what was said. Never compute a date and never guess: the app resolves it, and asks the user when it is unclear. Omit each field that was not said, and the whole Time when none was.
- date, endDate: one of
  {"kind":"relative","unit":"day"|"week"|"month"|"year","offset":n}  today is day 0, yesterday day -1, "in two weeks" week 2
  {"kind":"weekday","weekday":1-7,"weekOffset"?:n,"modifier"?:"next"|"last"}  Monday is 1. "Friday next week" and "다음 주 금요일" are weekOffset 1; a bare "next Friday" is modifier "next"
  {"kind":"calendar","day":n,"month"?:n,"monthOffset"?:n,"year"?:n}  "March 14", "the 3rd", "the 20th of next month"
  {"kind":"ordinal","ordinal":n,"weekday"?:1-7,"month"?:n,"monthOffset"?:n}  "the first Friday of July"; -1 is the last
  {"kind":"period","unit":"week"|"weekend"|"month"|"year","offset":n}  "this week" is 0, "last month" is -1
  {"kind":"month","month":n,"year"?:n}  "in March"
- clock, endClock: {"hour":1-12,"minute":0-59,"meridiem"?:"am"|"pm"}. Give meridiem only if it was said or follows from a 24-hour time, noon or midnight.
- dayPart: "dawn"|"morning"|"midday"|"afternoon"|"evening"|"night"
- timeZone: the IANA name of a zone that was said ("4pm EST" is "America/New_York"). Leave the clock as it was said.
- offsetMin: minutes from now ("in half an hour" is 30). durationMin: a length ("for an hour" is 60).
- isAllDay, isRepeating: true when said. For a repeating plan, describe its first occurrence.`;
