export interface PromptModerator {
  classifyPrompt(prompt: string): Promise<'allowed' | 'refused' | 'unavailable'>;
}
