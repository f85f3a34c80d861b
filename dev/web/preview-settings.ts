const KEY_PREFIX = 'preview.';

export function getPreviewSettingKey(name: string): string {
  return `${KEY_PREFIX}${name}`;
}

/** Reads a value that steers a stand-in. Tests and developers set it in `localStorage`. */
export function readPreviewSetting(name: string): string | null {
  return localStorage.getItem(getPreviewSettingKey(name));
}
