import axios from 'axios';
import { HttpResponse } from 'msw';

import { interceptRequests } from './mockServer';

/** Delivers the app's next POST to `path` to the server, and then fails it as a network error. */
export function loseNextResponse(path: string): void {
  const restoreRequests = interceptRequests('post', path, async ({ request }) => {
    restoreRequests();
    await axios.post(request.url, await request.text(), {
      headers: Object.fromEntries(request.headers),
      proxy: false,
    });
    return HttpResponse.error();
  });
}
