import type { BrowserContext } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const ALLOWED_ORIGINS = [API_URL, PREVIEW_URL].map((url) => new URL(url).origin);

/** Collects console errors, uncaught exceptions and requests to third-party hosts. */
export class BrowserErrorLog {
  private readonly messages: string[] = [];
  private readonly expectedFailures: string[] = [];

  observeContext(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.messages.push(`${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (webError) => {
      this.messages.push(`Uncaught: ${webError.error().stack || webError.error().message}`);
    });
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && !ALLOWED_ORIGINS.includes(origin)) {
        this.messages.push(`Third-party request: ${request.url()}`);
      }
    });
  }

  /** Ignores each failed request whose URL, status or network error code contains substring. */
  allowFailedRequest(substring: string): void {
    this.expectedFailures.push(substring);
  }

  getUnexpectedErrors(): string[] {
    return this.messages.filter((message) => !this.isExpectedFailure(message));
  }

  private isExpectedFailure(message: string): boolean {
    return (
      FAILED_REQUEST_PATTERN.test(message) &&
      this.expectedFailures.some((substring) => message.includes(substring))
    );
  }
}
