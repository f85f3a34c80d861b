import type { PromptModerator } from '../../functions/src/media/prompt-moderator';

const UNSAFE_WORD_PATTERNS = [
  /\b(nude|naked|nsfw|porn\w*|sex\w*|gore|gory|bloody|violen\w+|kill\w*|murder\w*|unsafe)\b/i,
  /누드|나체|음란|유혈|폭력|살인|잔인/,
];

export const fakePromptModerator: PromptModerator = {
  classifyPrompt: async (prompt) =>
    UNSAFE_WORD_PATTERNS.some((pattern) => pattern.test(prompt)) ? 'refused' : 'allowed',
};
