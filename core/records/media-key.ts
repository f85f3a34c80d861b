const MEDIA_KINDS = ['photos', 'images', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

// The same pattern as `isMediaKeyList` in firestore.rules.
const FILE_NAME_PATTERN = /^[\w-]{1,160}\.([a-z0-9]{1,5})$/;

export interface ParsedMediaKey {
  kind: MediaKind;
  extension: string;
}

export function getUserMediaPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** `fileName` is an id and an extension, such as `4f1c.jpg`. */
export function buildMediaKey(userId: string, kind: MediaKind, fileName: string): string {
  return `${getUserMediaPrefix(userId)}${kind}/${fileName}`;
}

/** Returns null unless `key` is well formed and belongs to `userId`. */
export function parseMediaKey(userId: string, key: string): ParsedMediaKey | null {
  const fileName = key.slice(key.lastIndexOf('/') + 1);
  const extension = FILE_NAME_PATTERN.exec(fileName)?.[1];
  const kind = MEDIA_KINDS.find((candidate) => key === buildMediaKey(userId, candidate, fileName));
  return kind && extension ? { kind, extension } : null;
}
