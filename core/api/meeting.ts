export interface MeetingCallables {}
