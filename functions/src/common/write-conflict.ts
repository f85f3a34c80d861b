import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

/** Whether Firestore rejected a commit because another writer created, changed or deleted a document first. */
export function isWriteConflict(error: unknown): boolean {
  return writeConflictSchema.safeParse(error).success;
}

/** A rejection handler for a write that is unnecessary once another writer has come first. */
export function ignoreWriteConflict(error: unknown): void {
  if (!isWriteConflict(error)) throw error;
}
