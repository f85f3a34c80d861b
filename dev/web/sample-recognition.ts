import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import type { RecognitionOptions, RecognitionSession } from '@/services/speech/speech-recognizer';
import type { Language } from '@core/records/fields';

const WORD_INTERVAL_MS = 180;
const LEVEL_INTERVAL_MS = 100;

const SAMPLE_SENTENCES: Record<Language, string[]> = {
  en: [
    'Dentist Thursday at 2pm',
    'Make it 4pm',
    'Remind me to stretch in 2 minutes',
    'um today I walked along the river with Jisoo and felt really happy',
    'Add finish the report as high priority, due Friday',
    'What do I have on Thursday?',
  ],
  ko: [
    '목요일 오후 2시에 치과',
    '오후 4시로 바꿔줘',
    '2분 뒤에 스트레칭하라고 알려줘',
    '음 오늘 지수랑 한강을 걸었는데 정말 행복했어',
    '금요일까지 보고서 마무리 급한 할 일로 추가해줘',
    '목요일에 일정 뭐 있어?',
  ],
};

const NOTICES: Record<Language, string> = {
  en: 'No speech recognition here: playing a sample',
  ko: '음성 인식을 쓸 수 없어 예시 문장을 재생해요',
};

let sampleIndex = 0;

export function getNextSampleSentence(language: Language): string {
  const sentences = SAMPLE_SENTENCES[language];
  return sentences[sampleIndex++ % sentences.length] ?? '';
}

function showNotice(language: Language): HTMLElement {
  const notice = document.body.appendChild(document.createElement('aside'));
  notice.id = 'sample-notice';
  notice.textContent = NOTICES[language];
  notice.style.cssText = `position: fixed; inset: 68px 0 auto; text-align: center; pointer-events: none;
    color: ${COLORS.textMuted}; font: 12px ${FONT_FAMILIES.regular}`;
  return notice;
}

/** Plays `sentence` word by word, as a recognizer would report it, and says on the page that it is a sample. */
export function playSentence(sentence: string, options: RecognitionOptions): RecognitionSession {
  const words = sentence.split(' ');
  const notice = showNotice(options.language);
  let wordCount = 0;

  const wordTimer = setInterval(() => {
    if (wordCount < words.length) options.onTranscript(words.slice(0, ++wordCount).join(' '));
  }, WORD_INTERVAL_MS);
  const levelTimer = setInterval(
    () => options.onLevel(wordCount < words.length ? 0.3 + Math.random() * 0.7 : 0),
    LEVEL_INTERVAL_MS,
  );

  function stopPlayback(): void {
    clearInterval(wordTimer);
    clearInterval(levelTimer);
    notice.remove();
  }

  return {
    abort: stopPlayback,
    stop() {
      stopPlayback();
      options.onTranscript(sentence);
      options.onEnd(null);
    },
  };
}
