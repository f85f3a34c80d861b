import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';

import { RoundButton } from './round-button';
import type { Dictation } from './use-dictation';

const CANCEL_DISTANCE = 80;

/** Listening starts on touch. A short press leaves it running; a hold sends on release. */
export function MicButton({
  dictation,
  size,
}: {
  dictation: Dictation;
  size?: number;
}): ReactElement {
  const { t } = useTranslation();
  const originRef = useRef({ pageX: 0, pageY: 0 });

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    originRef.current = { pageX, pageY };
    dictation.start();
  }

  function handlePressOut({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const distance = Math.hypot(pageX - originRef.current.pageX, pageY - originRef.current.pageY);
    if (distance >= CANCEL_DISTANCE) dictation.cancel();
    else if (dictation.status === 'held') dictation.finish();
  }

  return (
    <RoundButton
      icon="mic"
      label={t('chat.mic.start')}
      size={size}
      pressRetentionOffset={CANCEL_DISTANCE}
      onPressIn={handlePressIn}
      onLongPress={dictation.markHeld}
      onPressOut={handlePressOut}
      // A screen reader activates the button without a touch.
      onPress={dictation.start}
    />
  );
}
