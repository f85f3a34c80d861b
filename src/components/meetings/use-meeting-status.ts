import { useAppSelector } from '@/hooks/use-store';
import { getMeetingStatus, type MeetingStatus } from '@/store/recording/meeting-status';
import { selectUploadState } from '@/store/recording/recording-slice';
import { selectIsOnline } from '@/store/session-slice';
import type { Meeting } from '@core/records/meeting';

export function useMeetingStatus(meeting: Meeting): MeetingStatus {
  const uploadState = useAppSelector((state) => selectUploadState(state, meeting.id));
  const isOnline = useAppSelector(selectIsOnline);
  return getMeetingStatus(meeting, { uploadState, isOnline });
}
