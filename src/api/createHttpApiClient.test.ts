import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import { WebSocketServer, type WebSocket as NodeWebSocket } from 'ws';

import { createNodeSocket } from '../../dev/stack/createNodeSocket';
import { listenOnLoopback } from '../../dev/stack/processes';
import { createMemoryTokenStorage } from '../../dev/standIns/createMemoryTokenStorage';
import { createHttpApiClient } from './createHttpApiClient';

type Handler = (request: IncomingMessage, response: ServerResponse) => unknown;

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

let server: Server;

function sendJson(response: ServerResponse, status: number, body: object, headers = {}): void {
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

function sendError(response: ServerResponse, status: number, code: string, headers = {}): void {
  sendJson(response, status, { code, message: code, fieldErrors: [] }, headers);
}

/** Accepts only the new access token. */
function withExpiredToken(handleRefresh: Handler): Handler {
  return (request, response) => {
    if (request.url === '/auth/refresh') return handleRefresh(request, response);
    if (request.headers.authorization === 'Bearer new-access') return sendJson(response, 200, {});
    return sendError(response, 401, 'token_expired');
  };
}

async function startClient(handler: Handler, timeoutMs?: number) {
  server = createServer(handler);
  const baseUrl = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const tokenStorage = createMemoryTokenStorage(OLD_TOKENS);
  const client = createHttpApiClient({
    baseUrl,
    tokenStorage,
    timeoutMs,
    createSocket: createNodeSocket,
  });
  const onSessionEnded = jest.fn();
  client.onSessionEnded(onSessionEnded);
  return { client, tokenStorage, onSessionEnded, pull: () => client.sync.pullChanges({}) };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('token refresh', () => {
  it('runs once for concurrent requests, which then succeed', async () => {
    const handleRefresh = jest.fn((_, response) => sendJson(response, 200, NEW_TOKENS));
    const { pull, tokenStorage } = await startClient(withExpiredToken(handleRefresh));

    await Promise.all([pull(), pull(), pull(), pull()]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
    expect(await tokenStorage.readTokens()).toEqual(NEW_TOKENS);
  });

  it('ends the session when the server refuses the refresh token', async () => {
    const { pull, onSessionEnded } = await startClient(
      withExpiredToken((_, response) => sendError(response, 401, 'refresh_token_invalid')),
    );

    await expect(pull()).rejects.toMatchObject({ status: 401 });

    expect(onSessionEnded.mock.calls).toEqual([['expired']]);
  });

  it('keeps the session when the refresh meets a server error', async () => {
    const { pull, onSessionEnded, tokenStorage } = await startClient(
      withExpiredToken((_, response) => sendError(response, 500, 'internal_error')),
    );

    await expect(pull()).rejects.toMatchObject({ isTransient: true });

    expect(onSessionEnded).not.toHaveBeenCalled();
    expect(await tokenStorage.readTokens()).toEqual(OLD_TOKENS);
  });

  it('does not undo a sign-out that happened meanwhile', async () => {
    const { pull, tokenStorage } = await startClient(
      withExpiredToken(async (_, response) => {
        await tokenStorage.clearTokens();
        sendJson(response, 200, NEW_TOKENS);
      }),
    );

    await expect(pull()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  it('is skipped for a revoked membership', async () => {
    const handler = jest.fn((_, response) => sendError(response, 401, 'membership_revoked'));
    const { pull, onSessionEnded } = await startClient(handler);

    await expect(pull()).rejects.toMatchObject({ code: 'membership_revoked' });

    expect(handler).toHaveBeenCalledTimes(1);
    expect(onSessionEnded.mock.calls).toEqual([['membership_revoked']]);
  });
});

describe('errors', () => {
  it.each<[string, Handler, object]>([
    ['a dropped connection', (request) => request.destroy(), { code: 'network_unreachable' }],
    [
      'a body that is cut short',
      (_, response) => response.writeHead(200).write('{"ep', () => response.destroy()),
      { code: 'network_unreachable' },
    ],
    [
      'the page of a captive portal',
      (_, response) => response.end('<html>'),
      { code: 'network_unreachable' },
    ],
    [
      'the error page of a proxy',
      (_, response) => response.writeHead(502).end('<html>'),
      { code: 'service_unavailable', status: 502 },
    ],
    [
      'a rate limit',
      (_, response) => sendError(response, 429, 'rate_limited', { 'Retry-After': '30' }),
      { code: 'rate_limited', retryAfterSeconds: 30 },
    ],
  ])('are transient for %s', async (_name, handler, expected) => {
    const { pull } = await startClient(handler);

    await expect(pull()).rejects.toMatchObject({ ...expected, isTransient: true });
  });

  it('have the code timeout when the server does not answer', async () => {
    const { pull } = await startClient(() => undefined, 20);

    await expect(pull()).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('the change socket', () => {
  it('authenticates in its first message, and reports notifications but not heartbeats', async () => {
    const { client } = await startClient(() => undefined);
    const connection = once(new WebSocketServer({ server, path: '/sync/socket' }), 'connection');
    const onSyncRequired = jest.fn();
    const disconnection = new Promise<void>((onDisconnect) =>
      client.sync.watchChanges({ onSyncRequired, onDisconnect }),
    );

    const [socket] = (await connection) as [NodeWebSocket];
    const [message] = (await once(socket, 'message')) as [Buffer];
    socket.send('{"type":"heartbeat"}');
    socket.send('{"type":"sync_required"}');
    socket.close();
    await disconnection;

    expect(JSON.parse(message.toString())).toEqual({ accessToken: 'old-access' });
    expect(onSyncRequired).toHaveBeenCalledTimes(1);
  });
});
