import type { PermissionSource } from '@/services/permission';

import { getPreviewSettingKey, readPreviewSetting } from './preview-settings';

/** A permission that is granted on request, unless the preview setting `name` is `denied`. */
export function createPreviewPermission(name: string): PermissionSource {
  return {
    async getPermission() {
      const status = readPreviewSetting(name);
      return status === 'granted' || status === 'denied' ? status : 'undetermined';
    },
    async requestPermission() {
      if (readPreviewSetting(name) === 'denied') return 'denied';
      localStorage.setItem(getPreviewSettingKey(name), 'granted');
      return 'granted';
    },
  };
}
