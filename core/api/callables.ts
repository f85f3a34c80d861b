import type { AccountCallables } from './account';
import type { ChatCallables } from './chat';
import type { MediaCallables } from './media';
import type { MeetingCallables } from './meeting';

type Callables = AccountCallables & ChatCallables & MediaCallables & MeetingCallables;

export type CallableName = keyof Callables;
export type RequestOf<N extends CallableName> = Callables[N]['request'];
export type ResponseOf<N extends CallableName> = Callables[N]['response'];
