import type { IconName } from '@/components/ui/Icon';
import type { Hue } from '@/constants/theme';
import type { CourierPointType } from '@/lib/api/couriers';

export const COURIER_TYPES = ['express', 'freight', 'pickup'] as const satisfies CourierPointType[];

export const COURIER_TYPE_TILES: Record<CourierPointType, { icon: IconName; hue: Hue }> = {
  express: { icon: 'cube', hue: 'orange' },
  freight: { icon: 'bus', hue: 'blue' },
  pickup: { icon: 'file-tray-stacked', hue: 'green' },
};
