/** The emulator collection in which the fake push sender records the messages for `token`. */
export function getPushInboxPath(token: string): string {
  return `fakePushInboxes/${encodeURIComponent(token)}/pushMessages`;
}
