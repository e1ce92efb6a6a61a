import { type Coordinates, convertDatum } from './coordinates';

export type MapApp = 'apple' | 'amap' | 'baidu';

export type NavigationDestination = {
  name: string;
  /** WGS-84. Without coordinates, the map app searches for `address`, or else for `name`. */
  coordinates?: Coordinates | null;
  address?: string;
};

const SOURCE_APPLICATION = 'zhenhao';

export function listMapApps(platform: string): MapApp[] {
  return platform === 'ios' ? ['apple', 'amap', 'baidu'] : ['amap', 'baidu'];
}

/** `URLSearchParams` is unsuitable: it encodes a space as "+", which map apps display literally. */
function buildUrl(base: string, parameters: Record<string, string | number>): string {
  const pairs = Object.entries(parameters).map(
    ([key, value]) => `${key}=${encodeURIComponent(value)}`,
  );
  return `${base}?${pairs.join('&')}`;
}

/** Apple Maps interprets coordinates inside China as GCJ-02. */
function buildAppleUrl({ name, coordinates, address }: NavigationDestination): string {
  if (!coordinates) return buildUrl('maps://', { q: address ?? name });
  const { lat, lng } = convertDatum(coordinates, 'wgs84', 'gcj02');
  return buildUrl('maps://', { daddr: `${lat},${lng}` });
}

/** `dev=0` declares that the coordinates are already GCJ-02. */
function buildAmapUrl(
  { name, coordinates, address }: NavigationDestination,
  platform: string,
): string {
  const common = { sourceApplication: SOURCE_APPLICATION, dev: 0 };
  if (!coordinates) {
    return platform === 'ios'
      ? buildUrl('iosamap://poi', { ...common, name: address ?? name })
      : buildUrl('androidamap://poi', { ...common, keywords: address ?? name });
  }
  const { lat, lng } = convertDatum(coordinates, 'wgs84', 'gcj02');
  const base = platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/';
  return buildUrl(base, { ...common, dlat: lat, dlon: lng, dname: name, t: 0 });
}

function buildBaiduUrl(
  { name, coordinates, address }: NavigationDestination,
  platform: string,
): string {
  const src = `${platform === 'ios' ? 'ios' : 'andr'}.${SOURCE_APPLICATION}.app`;
  if (!coordinates) return buildUrl('baidumap://map/geocoder', { address: address ?? name, src });
  // "|" separates the parts of `destination`, so it cannot occur in the name.
  const destination = `name:${name.replaceAll('|', ' ')}|latlng:${coordinates.lat},${coordinates.lng}`;
  return buildUrl('baidumap://map/direction', { destination, coord_type: 'wgs84', src });
}

const URL_BUILDERS = { apple: buildAppleUrl, amap: buildAmapUrl, baidu: buildBaiduUrl };

export function buildNavigationUrl(
  app: MapApp,
  destination: NavigationDestination,
  platform: string,
): string {
  return URL_BUILDERS[app](destination, platform);
}
