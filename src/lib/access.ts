import type { components } from './api/schema.gen';

type Role = components['schemas']['Role'];

export interface AccessRequirements {
  signIn?: boolean;
  terms?: boolean;
  /** Implies `signIn`. */
  role?: Role;
}

export interface Viewer {
  /** Null for a guest. */
  roles: Role[] | null;
  hasAcceptedTerms: boolean;
}

export type Requirement = keyof AccessRequirements;

/** Returns the requirement that `viewer` has to meet next, or null if access is allowed. */
export function findUnmetRequirement(
  { signIn, terms, role }: AccessRequirements,
  viewer: Viewer,
): Requirement | null {
  if ((signIn || role) && !viewer.roles) return 'signIn';
  if (role && !viewer.roles?.includes(role)) return 'role';
  if (terms && !viewer.hasAcceptedTerms) return 'terms';
  return null;
}
