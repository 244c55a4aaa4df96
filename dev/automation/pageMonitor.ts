import type {ConsoleMessage, Page, Request} from '@playwright/test';
import {X_MEDIA_HOSTS} from '../../lib/Apis/postMedia';
import {mapFromStandInUrl} from '../standInServer/standInUrl';

/** Records the page's errors and the hosts that it would contact on a phone. */
export class PageMonitor {
  readonly contactedHosts = new Set<string>();
  readonly expectedErrorPatterns: RegExp[] = [];
  private readonly errors: string[] = [];

  constructor(
    page: Page,
    private readonly previewHost: string,
  ) {
    page.on('pageerror', error =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('console', message => this.recordConsoleMessage(message));
    page.context().on('request', request => this.recordRequest(request));
  }

  getUnexpectedErrors(): string[] {
    return this.errors.filter(
      error => !this.expectedErrorPatterns.some(pattern => pattern.test(error)),
    );
  }

  private recordConsoleMessage(message: ConsoleMessage): void {
    // Chromium logs every refused request, also those that the app handles.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      this.errors.push(message.text());
    }
  }

  private recordRequest(request: Request): void {
    const url = request.url();
    if (!url.startsWith('http')) {
      return;
    }
    const {host} = new URL(mapFromStandInUrl(url) ?? url);
    if (host !== this.previewHost) {
      this.contactedHosts.add(host);
    }
    // The service worker answers for the media hosts from the stand-in.
    if (![this.previewHost, ...X_MEDIA_HOSTS].includes(new URL(url).host)) {
      this.errors.push(`Request to a host outside the preview: url=${url}`);
    }
  }
}
