import { compileEnglish, GAP, joinAlternatives, TIME } from '../patterns';
import type { ForeignSignals } from '../vocabulary';

import {
  AMBIGUOUS_CHORE_VERB,
  CALENDAR,
  DELETE_VERB,
  I_WANT,
  MOVE_VERB,
  PLAN,
  START,
} from './words';

const SPORT = '(tennis|golf|soccer|football|basketball|badminton|squash)';

const TOPIC = joinAlternatives(
  // Weather, news and facts
  'weather|forecast|temperature|degrees|rain(ing|y)?|showers|storms?|snow(ing)?|fog|windy?',
  'sunny|sunset|humid(ity)?|umbrella|news|headlines?|scores|stocks?|shares|exchange rate',
  `recipes?|jokes?|time zones?|time in|^${TIME} (in|to) \\w+$|^(days|date)( until)? ${TIME}$`,
  '\\d+ (plus|minus|times|and) \\d+|divided by',
  // Media, and tastes in it
  'music|songs?|play ?lists?|albums?|radio|podcasts?|audio ?books?|episodes?|favou?rites|queue',
  '(this|that) (band|artist|singer|track|tune)|movies|concerts|(tv|movie) schedules?',
  `^i (\\w+ly )?(love|like|enjoy|prefer|hate)(?! ${GAP}\\b(my|our|time|it)\\b)`,
  // Devices
  `volume|sound|mode|^(be )?quiet(?= ${TIME})|(loud|quiet|bright|dark|warm|cool)er`,
  'thermostat|sockets?|plug',
  'lights?(?! bulb)|lighting|lamps?|brightness|(the|robot) vacuum|vacuum cleaner|roomba',
  '^(start|run|stop|preheat) the (dishwasher|washer|washing machine|dryer|oven|heat(er|ing)|fan)',
  `coffee (maker|machine)|(make|brew|start|prepare|set|(have|get) the) ${GAP}coffee(?! with)`,
  // Messages and accounts
  '(?<!^|(need|have|got) to )e-?mails?|gmail|inbox|contacts?|phone number|voicemail|apps',
  'tweets?|twitter|facebook|instagram|my status|complaint',
  `^(${DELETE_VERB}|${MOVE_VERB}) ${GAP}\\b(order|account|password|history|cache|files?|photos?)$`,
  // Transport and food
  'traffic|directions|nearest|closest|taxi|cab|uber|pick me up|trains|buses|flights',
  `(train|rail|bus) (tickets?|times?|schedules?)|(book|reserve|buy|get|find) ${GAP}\\b(train|ride)`,
  `take-?(away|out)|(order|ordered|deliver) ${GAP}(food|pizza|sushi|lunch|dinner)`,
);

export const foreignSignals: ForeignSignals = {
  // A topic that only describes a plan does not count: "music lesson", "meeting about the news".
  foreignTopic: compileEnglish(`${TOPIC}(?! ${PLAN})(?<!${PLAN} (about|with|to discuss) ${GAP})`),
  foreignCommand: compileEnglish(
    // Devices and media
    `${START}(turn|switch|dim|brighten|mute|unmute|pause|resume|skip|shuffle|stop(?! by))`,
    '^(increase|decrease|raise|lower|reduce|tune|brew|sing|listen|continue|replay|(un)?lock)',
    `^play(?! (${SPORT}|date)\\b)`,
    // Searches
    '^(search|google|find|track|recommend|suggest|navigate|let me)',
    '^(translate|define|spell|calculate|convert|explain|describe|compare)',
    `^(${I_WANT}|i have) to (know|hear|listen|see (if|what)|find|learn)`,
    // Messages and errands for the assistant itself
    `^(tweet|post|share|complain|compose|deliver)|^(email|text)(?! ${PLAN})`,
    `^(send|reply) ${GAP}(that|saying)|^(message|inform|tell|let) (?!me |us )\\w+`,
    '^(buy|get|order|book|send|call|bring|take|keep|teach|write) (me|us)',
    // Verbs that note a chore only with a time or a priority
    `^(start|launch|set|make|put|change|update)(?!${GAP}${TIME})`,
    `^${AMBIGUOUS_CHORE_VERB}(?!${GAP}(${TIME}|priority|urgent))`,
  ),
  generalQuestion: compileEnglish(
    // Advice
    'how (do|can|should|would) (i|you|we)|how to|(where|can|should) i (go|get|buy|find|cook|wear)',
    'best|costs?|ideas',
    // Public events
    'near(by| me| here)|around (me|here)|area|in (my |the )?(town|city)|local|downtown',
    `(events?|happening|going on)( ${TIME})? (in|at|around|near) (?!(my |the )?${CALENDAR})\\w+`,
    'christmas|easter|halloween|thanksgiving|sunrise|election',
    '(next|last|first) (train|bus|holiday)',
    // Personal data that other services hold
    '(my|the|an) (order|package|delivery)|account|password|credit|balance|calories|steps|delayed',
  ),
};
