/** Formats 28 as `028`, the form that both customer and store see. */
export function formatPickupNumber(pickupNumber: number): string {
  return String(pickupNumber).padStart(3, '0');
}
