export { useAccountAction, useAccountQuery, useBackupStatusQuery } from './accountRequests';
export { assertPasskey, registerPasskey } from './passkeyCeremonies';
export { SessionProvider, useSession, useSessionState } from './SessionProvider';
