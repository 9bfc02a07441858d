export const ROLES = ['owner', 'manager', 'support', 'technician', 'contractor', 'field'] as const;
export type Role = (typeof ROLES)[number];

/** The least standing that an action needs. An owner is also a manager. */
export type Rank = 'staff' | 'manager' | 'owner';

export const ROLES_OF_RANK: Record<Rank, readonly Role[]> = {
  staff: ROLES,
  manager: ['owner', 'manager'],
  owner: ['owner'],
};

export const hasRank = (role: Role, rank: Rank): boolean => ROLES_OF_RANK[rank].includes(role);

export const isManager = (role: Role): boolean => hasRank(role, 'manager');

/** As much of a person as the rules of who may do what need. */
export interface Actor {
  id: string;
  role: Role;
  teamIds: readonly string[];
}
