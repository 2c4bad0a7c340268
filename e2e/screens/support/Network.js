import { expect } from "@playwright/test";

/** Runs in the page. Without timeouts, a busy state lasts however long its inspection takes. */
function trackRequests() {
  const { open, send } = XMLHttpRequest.prototype;
  globalThis.openedRequests = [];
  XMLHttpRequest.prototype.open = function openAndTrack(method, url, ...args) {
    globalThis.openedRequests.push({ url, request: this });
    open.call(this, method, url, ...args);
  };
  XMLHttpRequest.prototype.send = function sendWithoutTimeout(body) {
    this.timeout = 0;
    send.call(this, body);
  };
}

/** Runs in the page. */
function timeOutRequestsTo(urls) {
  for (const { url, request } of globalThis.openedRequests) {
    if (urls.includes(url)) request.timeout = 1;
  }
}

/** Faults between the app and the real server. A `pathPattern` defaults to every API path. */
export class Network {
  constructor({ page, apiUrl }) {
    this.page = page;
    this.apiUrl = apiUrl;
    this.heldUrls = [];
    this.isTimingOut = false;
  }

  async install() {
    await this.page.addInitScript(trackRequests);
  }

  async routeRequests(pathPattern = /./, handleRoute) {
    const matchesUrl = (url) => url.origin === this.apiUrl && pathPattern.test(url.pathname);
    await this.page.route(matchesUrl, handleRoute);
  }

  /** Matching requests get no response until `timeOutRequests`. */
  async holdRequests(pathPattern) {
    this.isTimingOut = false;
    await this.routeRequests(pathPattern, async (route) => {
      this.heldUrls.push(route.request().url());
      // A navigation can discard the request first, which leaves nothing to time out.
      if (this.isTimingOut) await this.timeOutRequests().catch(() => {});
    });
  }

  async failRequests(pathPattern) {
    await this.routeRequests(pathPattern, (route) => route.abort());
  }

  async allowRequests(pathPattern) {
    await this.routeRequests(pathPattern, (route) => route.continue());
  }

  /** Times out the held requests, and every one that is held from now on. */
  async timeOutRequests() {
    this.isTimingOut = true;
    await this.page.evaluate(timeOutRequestsTo, this.heldUrls);
  }

  /** Reports progress for the one held request. */
  async reportUploadProgress(percent) {
    await expect.poll(() => this.heldUrls).toHaveLength(1);
    await this.page.evaluate(
      ({ heldUrl, loaded }) => {
        const { request } = globalThis.openedRequests.find(({ url }) => url === heldUrl);
        const progress = { lengthComputable: true, loaded, total: 100 };
        request.upload.dispatchEvent(new ProgressEvent("progress", progress));
      },
      { heldUrl: this.heldUrls[0], loaded: percent },
    );
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }
}
