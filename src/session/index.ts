export { useAccountAction, useAccountQuery } from './accountRequests';
export { assertPasskey, registerPasskey } from './passkeyCeremonies';
export { SessionProvider, useSession, useSessionState } from './SessionProvider';
export type { SignOutReason } from './SessionStore';
