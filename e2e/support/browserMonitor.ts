// Collects what fails any test: console errors and warnings, uncaught exceptions,
// and requests to hosts other than loopback.

import type { BrowserContext } from '@playwright/test';

// Chromium logs this for every 4xx and 5xx response.
const HTTP_ERROR_PATTERN = /the server responded with a status of (\d+)/;
// The emulated GPU logs this whenever a WebGL canvas is shown.
const SOFTWARE_GPU_NOTICE = 'GPU stall due to ReadPixels';

export interface BrowserMonitor {
  watchContext(context: BrowserContext): void;
  allowHttpError(status: number): void;
  listViolations(): string[];
}

export function createBrowserMonitor(): BrowserMonitor {
  const messages: string[] = [];
  const allowedStatuses = new Set<number>();

  function checkUrl(url: string) {
    // data: and blob: URLs have no host name.
    if (!['', '127.0.0.1'].includes(new URL(url).hostname)) {
      messages.push(`Request to a host other than loopback: ${url}`);
    }
  }

  return {
    watchContext(context) {
      context.on('console', message => {
        if (!['error', 'warning'].includes(message.type())) return;
        if (message.text().includes(SOFTWARE_GPU_NOTICE)) return;
        const { url } = message.location();
        messages.push(`Console ${message.type()}: ${message.text()} (${url})`);
      });
      context.on('weberror', webError => {
        const { stack, message } = webError.error();
        messages.push(`Uncaught exception: ${stack || message}`);
      });
      context.on('request', request => checkUrl(request.url()));
      context.on('page', page =>
        page.on('websocket', socket => checkUrl(socket.url()))
      );
    },
    allowHttpError: status => void allowedStatuses.add(status),
    listViolations: () =>
      messages.filter(
        message =>
          !allowedStatuses.has(Number(HTTP_ERROR_PATTERN.exec(message)?.[1]))
      ),
  };
}
