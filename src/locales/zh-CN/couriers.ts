export const couriers = {};
