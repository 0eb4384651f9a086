import { chromium, type Browser } from '@playwright/test';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { getChromiumLaunchOptions } from './chromium';
import { listenOnLoopback } from './processes';

export interface RunningPrinter {
  url: string;
  stop(): Promise<void>;
}

async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** Stands in for expo-print: answers a POST of HTML with its PDF. */
export async function startPrinter(): Promise<RunningPrinter> {
  let browserPromise: Promise<Browser> | undefined;
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      browserPromise ??= chromium.launch(getChromiumLaunchOptions());
      const pdf = await printPdf(await browserPromise, await text(request));
      response.setHeader('Content-Type', 'application/pdf').end(pdf);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  const port = await listenOnLoopback(server);
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.close();
      await (await browserPromise)?.close();
    },
  };
}
