import { z } from 'zod';

/** The value of a PinField. */
export const pinSchema = z.object({ lat: z.number(), lng: z.number() }).nullable();
