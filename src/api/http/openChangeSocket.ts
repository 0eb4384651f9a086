import type { HttpClient } from './createHttpClient';

/** The server sends a heartbeat every 25 s. A longer silence means a dead connection. */
const SILENCE_TIMEOUT_MS = 60_000;

export interface ChangeListener {
  /** Called once the connection is authenticated, then after each commit in the organisation. */
  onSyncRequired(): void;
  /** Called at most once, unless the caller closed the connection itself. */
  onDisconnect(): void;
}

function isSyncRequiredMessage(data: unknown): boolean {
  try {
    return (JSON.parse(String(data)) as { type?: string }).type === 'sync_required';
  } catch {
    return false;
  }
}

/** Opens the change notification socket. Returns a function that closes it. */
export function openChangeSocket(http: HttpClient, listener: ChangeListener): () => void {
  const socket = http.createSocket('/sync/socket');
  let silenceTimer = setTimeout(handleDisconnect, SILENCE_TIMEOUT_MS);
  let isClosed = false;

  function closeSocket(): void {
    isClosed = true;
    clearTimeout(silenceTimer);
    socket.close();
  }

  function handleDisconnect(): void {
    if (isClosed) return;
    closeSocket();
    listener.onDisconnect();
  }

  // The token travels in the first message, because proxies log URLs.
  socket.onopen = () => {
    http
      .readAccessToken()
      .then((accessToken) => socket.send(JSON.stringify({ accessToken })))
      .catch(handleDisconnect);
  };
  socket.onmessage = ({ data }) => {
    if (isClosed) return;
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleDisconnect, SILENCE_TIMEOUT_MS);
    if (isSyncRequiredMessage(data)) listener.onSyncRequired();
  };
  socket.onerror = handleDisconnect;
  socket.onclose = handleDisconnect;
  return closeSocket;
}
