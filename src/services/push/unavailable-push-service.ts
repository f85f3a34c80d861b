import type { PushService } from './push-service';

/** With no push vendor there is no token, and the phone's own alarms deliver every reminder. */
export const unavailablePushService: PushService = {
  registerToken: async () => null,
  setMessageHandler() {},
};
