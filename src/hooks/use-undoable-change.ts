import { useToast } from '@/components/ui/toast-host';
import { enqueueMutations } from '@/store/queue/queue-thunks';
import type { Mutation } from '@core/records/mutation';

import { useAppDispatch } from './use-store';

interface Change {
  mutations: Mutation[];
  message: string;
  undoMutations?: Mutation[];
}

/** Returns a function that applies a change and confirms it with a toast. */
export function useUndoableChange(): (change: Change) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return ({ mutations, message, undoMutations }) => {
    void dispatch(enqueueMutations(mutations));
    showToast({
      message,
      onUndo: undoMutations && (() => dispatch(enqueueMutations(undoMutations))),
    });
  };
}
