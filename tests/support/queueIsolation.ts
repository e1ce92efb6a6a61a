import axios from 'axios';
import { HttpResponse } from 'msw';

import { interceptRequests } from './mockServer';
import { PASSTHROUGH_MEDIA_TYPE } from './testApi';

/**
 * Limits the town-wide queue at `path` to the order `orderId`. Other tests add orders to the same
 * queue, and a long list renders only its first cards.
 */
export function isolateQueuedOrder(path: string, orderId: string): void {
  interceptRequests('get', path, async ({ request }) => {
    const { data: page } = await axios.get<{ items: { id: string }[] }>(request.url, {
      headers: { ...Object.fromEntries(request.headers), accept: PASSTHROUGH_MEDIA_TYPE },
      proxy: false,
    });
    return HttpResponse.json({ ...page, items: page.items.filter(({ id }) => id === orderId) });
  });
}
