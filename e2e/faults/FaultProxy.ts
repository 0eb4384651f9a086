import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer as readBody } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback } from '../../dev/stack/processes';
import type { SeededRandom } from '../../dev/testing/SeededRandom';

export const FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'duplicate',
  'delay',
  'errorBeforeServer',
  'errorAfterServer',
] as const;
type Fault = (typeof FAULTS)[number];

const FAULT_PROBABILITY = 0.25;
const MAX_DELAY_MS = 300;
const REQUEST_HEADERS = ['authorization', 'content-type', 'if-none-match'];
const RESPONSE_HEADERS = ['content-type', 'etag', 'retry-after'];

/** Spreads requests over the servers on `upstreamPorts`, and spoils a quarter of them. */
export class FaultProxy {
  isInjectingFaults = true;
  readonly faultCounts = new Map<Fault, number>();
  tokenRefreshCount = 0;
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  constructor(
    private readonly upstreamPorts: number[],
    private readonly random: SeededRandom,
  ) {
    this.server.on('upgrade', (request, socket) => this.tunnelSocket(request, socket));
  }

  /** Returns the base URL. */
  async start(): Promise<string> {
    return `http://127.0.0.1:${await listenOnLoopback(this.server)}`;
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }

  private pickFault(): Fault | null {
    if (!this.isInjectingFaults || !this.random.nextBoolean(FAULT_PROBABILITY)) return null;
    const fault = this.random.pickItem(FAULTS);
    this.faultCounts.set(fault, (this.faultCounts.get(fault) ?? 0) + 1);
    return fault;
  }

  private waitRandomDelay(): Promise<void> {
    return sleep(this.random.nextInteger(0, MAX_DELAY_MS));
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await readBody(request);
    const fault = this.pickFault();
    if (request.url === '/auth/refresh') this.tokenRefreshCount += 1;

    if (fault === 'droppedRequest') return void response.destroy();
    if (fault === 'errorBeforeServer') return void response.writeHead(503).end();
    if (fault === 'delay') await this.waitRandomDelay();
    if (fault === 'duplicate') {
      const delay = this.random.nextBoolean(0.5) ? this.waitRandomDelay() : Promise.resolve();
      delay.then(() => this.forwardRequest(request, body)).catch(() => undefined);
    }

    const upstream = await this.forwardRequest(request, body);
    if (fault === 'droppedResponse') return void response.destroy();
    if (fault === 'errorAfterServer') return void response.writeHead(502).end();
    if (fault === 'delay') await this.waitRandomDelay();
    response.writeHead(upstream.status, upstream.headers).end(upstream.body);
  }

  private async forwardRequest({ method, url, headers }: IncomingMessage, body: Buffer) {
    const port = this.random.pickItem(this.upstreamPorts);
    const response = await fetch(`http://127.0.0.1:${port}${url}`, {
      method,
      headers: REQUEST_HEADERS.filter((name) => headers[name]).map((name): [string, string] => [
        name,
        String(headers[name]),
      ]),
      body: body.length > 0 ? body.toString() : undefined,
    });
    const responseHeaders = [...response.headers].filter(([name]) =>
      RESPONSE_HEADERS.includes(name),
    );
    return {
      status: response.status,
      headers: Object.fromEntries(responseHeaders),
      body: await response.text(),
    };
  }

  private tunnelSocket({ url, headers }: IncomingMessage, socket: Duplex): void {
    const upstream = connect(this.random.pickItem(this.upstreamPorts), '127.0.0.1');
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    upstream.on('error', () => socket.destroy());
    socket.on('error', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  }
}
