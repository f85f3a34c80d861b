// Reads one JSON object a line from stdin and writes one a line. See docs/parser.md.
import { createInterface } from 'node:readline';

import { createConfiguredLanguageModel } from '../../functions/src/configured-adapters';

import { interpretLine } from './interpret-line';

async function interpretStdin(): Promise<void> {
  const { env } = process;
  const languageModel = env.MODEL_BASE_URL
    ? createConfiguredLanguageModel(env.MODEL_API_KEY)
    : null;
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await interpretLine(line, languageModel)));
    } catch (error) {
      const message = `Line ${lineNumber}: ${error instanceof Error ? error.message : String(error)}`;
      // The error takes the line's position in the output, so later results stay aligned.
      console.log(JSON.stringify({ error: message }));
      console.error(message);
      process.exitCode = 1;
    }
  }
}

void interpretStdin();
