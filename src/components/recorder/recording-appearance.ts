export const RECORDING_APPEARANCE = {
  idle: { icon: 'mic', color: 'accent' },
  recording: { icon: 'ellipse', color: 'danger' },
  paused: { icon: 'pause', color: 'reminder' },
} as const;
