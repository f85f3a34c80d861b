export const IMAGE_FAILURES = {
  offline: { icon: 'cloud-offline-outline', color: 'reminder', isRetryable: true },
  failed: { icon: 'alert-circle-outline', color: 'danger', isRetryable: true },
  refused: { icon: 'hand-left-outline', color: 'reminder', isRetryable: false },
  limitReached: { icon: 'moon-outline', color: 'reminder', isRetryable: false },
} as const;
