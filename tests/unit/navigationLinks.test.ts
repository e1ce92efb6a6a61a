import { buildNavigationUrl, listMapApps } from '@/lib/geo/navigationLinks';

/** In GCJ-02 this point is 30.860458, 120.255124. */
const destination = { name: 'SF Express', coordinates: { lat: 30.8627, lng: 120.2506 } };

test('Apple Maps is offered on iOS only', () => {
  expect(listMapApps('ios')).toContain('apple');
  expect(listMapApps('android')).not.toContain('apple');
});

test('the Apple Maps link carries GCJ-02', () => {
  expect(buildNavigationUrl('apple', destination, 'ios')).toBe(
    'maps://?daddr=30.860458%2C120.255124',
  );
});

test.each([
  ['ios', 'iosamap://path'],
  ['android', 'amapuri://route/plan/'],
])('the AMap link on %s carries GCJ-02 with dev=0', (platform, expectedBase) => {
  expect(buildNavigationUrl('amap', destination, platform)).toBe(
    `${expectedBase}?sourceApplication=zhenhao&dev=0&dlat=30.860458&dlon=120.255124&dname=SF%20Express&t=0`,
  );
});

test('the Baidu link carries WGS-84 and declares it', () => {
  expect(decodeURIComponent(buildNavigationUrl('baidu', destination, 'android'))).toBe(
    'baidumap://map/direction?destination=name:SF Express|latlng:30.8627,120.2506&coord_type=wgs84&src=andr.zhenhao.app',
  );
});

test('a name cannot add query parameters', () => {
  const url = buildNavigationUrl('amap', { ...destination, name: 'A&dev=1' }, 'ios');

  expect(url).toContain('dname=A%26dev%3D1');
});

test.each(['apple', 'amap', 'baidu'] as const)(
  '%s searches for the address without coordinates',
  (app) => {
    const url = buildNavigationUrl(app, { name: '张先生', address: '珍贝路 88 号' }, 'ios');

    expect(url).toContain(encodeURIComponent('珍贝路 88 号'));
  },
);
