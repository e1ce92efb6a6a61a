import { randomUUID } from 'node:crypto';

import type { CourierPoint, CourierPointInput } from '@/lib/api/couriers';

import { createUser, guestApi } from './testApi';

export const CSV_HEADER = '名称,类型,地址,营业时间,电话,纬度,经度\n';

/** Tests share one directory, so each marks its points with a tag and searches for it. */
export function createPointTag(): string {
  return randomUUID().slice(0, 8);
}

export async function createCourierPoint(
  overrides: Partial<CourierPointInput> & { name: string },
): Promise<CourierPoint> {
  const moderator = await createUser({ roles: ['moderator'] });
  return moderator.api.post('/courier-points', {
    body: {
      type: 'express',
      addressText: '1 Liji Road',
      hoursText: '08:00-20:00',
      lat: 30.86,
      lng: 120.25,
      ...overrides,
    },
  });
}

export async function findCourierPoints(tag: string): Promise<CourierPoint[]> {
  const { items } = await guestApi.get('/courier-points');
  return items.filter((point) => point.name.includes(tag));
}
