import { WebSocket as NodeWebSocket } from 'ws';

/** Node 20 has no global `WebSocket`. `ws` has the part of its interface that the app uses. */
export function createNodeSocket(url: string): WebSocket {
  return new NodeWebSocket(url) as unknown as WebSocket;
}
