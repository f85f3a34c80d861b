import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, useWindowDimensions } from 'react-native';

import { RoundButton } from './round-button';
import type { Dictation } from './use-dictation';

const CANCEL_DISTANCE = 80;
const HOLD_DELAY_MS = 500;

/** Listening starts on touch. A short press leaves it running, a hold sends on release, and a slide cancels. */
export function MicButton({
  dictation,
  size,
}: {
  dictation: Dictation;
  size?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const touchOriginRef = useRef<{ pageX: number; pageY: number }>(null);
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchOriginRef.current = { pageX, pageY };
    // `onLongPress` never fires for a touch that drifts by 10 points.
    holdTimerRef.current = setTimeout(dictation.markHeld, HOLD_DELAY_MS);
    dictation.start();
  }

  function handlePressMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = touchOriginRef.current;
    if (origin && Math.hypot(pageX - origin.pageX, pageY - origin.pageY) >= CANCEL_DISTANCE)
      dictation.cancel();
  }

  function handlePressOut(): void {
    clearTimeout(holdTimerRef.current);
    if (dictation.status === 'held') dictation.finish();
  }

  function handlePress(): void {
    // A screen reader activates the button without a touch.
    if (!touchOriginRef.current) dictation.start();
    touchOriginRef.current = null;
  }

  return (
    <RoundButton
      icon="mic"
      label={t('chat.mic.start')}
      size={size}
      // A touch that left this range and returned would press in, and start listening, again.
      pressRetentionOffset={windowHeight}
      onPressIn={handlePressIn}
      onPressMove={handlePressMove}
      onPressOut={handlePressOut}
      onPress={handlePress}
    />
  );
}
