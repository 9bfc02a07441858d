import type { Role } from '@workforce/domain';

export const productName = 'ISP Field Workforce';

export const roleNames: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  support: 'Support',
  technician: 'Technician',
  contractor: 'Contractor',
  field: 'Field staff',
};
