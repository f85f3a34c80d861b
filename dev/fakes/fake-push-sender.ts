import type { Firestore } from 'firebase-admin/firestore';

import type { PushService } from '../../functions/src/reminders/push-service';

import { getPushInboxPath } from './push-inbox';

/** Records each send in Firestore, from where `createFakePushReceiver` delivers it. */
export function createFakePushSender(firestore: Firestore): PushService {
  return {
    async send(token, title, body, data) {
      await firestore.collection(getPushInboxPath(token)).add({ ...data, title, body });
    },
  };
}
