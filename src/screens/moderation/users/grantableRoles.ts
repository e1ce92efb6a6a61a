export const GRANTABLE_ROLES = ['merchant', 'rider', 'productManager', 'moderator'] as const;

export type GrantableRole = (typeof GRANTABLE_ROLES)[number];
