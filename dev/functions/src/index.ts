import { onRequest } from 'firebase-functions/https';

import { purgeDeletedAccounts } from '../../../functions/src/account/delete-account';
import { createFunctions } from '../../../functions/src/create-functions';
import { deleteOrphanedUploads } from '../../../functions/src/media/upload-checks';
import { failExpiredMeetingRuns } from '../../../functions/src/meetings/meeting-cleanup';
import { sendDueReminders } from '../../../functions/src/reminders/send-due-reminders';

import { createDevDependencies } from './dev-dependencies';
import { serveMedia } from './serve-media';

/** The emulator never fires schedules, so the dev runner and the tests call this. */
const runSchedules = onRequest(async (_request, response) => {
  const dependencies = createDevDependencies();
  await Promise.all([
    sendDueReminders(dependencies),
    failExpiredMeetingRuns(dependencies),
    purgeDeletedAccounts(dependencies),
    deleteOrphanedUploads(dependencies),
  ]);
  response.end();
});

module.exports = { ...createFunctions(createDevDependencies), runSchedules, serveMedia };
