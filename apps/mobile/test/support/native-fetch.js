// Makes `fetch` run the JavaScript that it runs on a phone, with node:http as its native half.
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { ExpoFetchModule } from 'expo/src/winter/fetch/ExpoFetchModule';
import { Headers, Request } from 'whatwg-fetch';

// React Native installs these two classes, and Expo's fetch reads its body from this Request.
Object.assign(globalThis, { Headers, Request });

// jest-expo gives each importer its own copy of a native module, so this changes fetch's copy.
ExpoFetchModule.NativeRequest = class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    this.httpRequest = createHttpRequest(url, { method, headers: Object.fromEntries(headers) });
    const [httpResponse] = await once(this.httpRequest.end(body), 'response');

    Object.defineProperties(this.response, {
      status: { value: httpResponse.statusCode },
      _rawHeaders: { value: Object.entries(httpResponse.headers) },
      text: { value: () => readText(httpResponse) },
    });
  }

  cancel() {
    this.httpRequest.destroy();
  }
};
