import type { BaseDependencies } from '../common/dependencies';

import type { PushService } from './push-service';

export interface ReminderDependencies extends Pick<BaseDependencies, 'firestore' | 'getNow'> {
  /** Null when there is no push vendor. Due reminders are then only marked `sent`. */
  pushService: PushService | null;
}
