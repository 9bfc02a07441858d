import type { Geofence, NotificationTarget, Point, Role } from '@workforce/domain';
import type { Generated } from 'kysely';
import type { Json, TenantRow } from './columns';

export interface PeopleTables {
  organisations: TenantRow & {
    name: string;
    currency: string;
    currencyDecimals: number;
    timeZone: string;
    country: string;
    suspended: Generated<boolean>;
    autoStopHours: Generated<number>;
    geofence: Json<Geofence | null, string | null>;
    pauseFenceDuringVisits: Generated<boolean>;
    pingRetentionDays: Generated<number>;
    visitChecklist: Json<string[], string | undefined>;
    samplePosition: Json<Point | null, string | null>;
    createdAt: string;
  };
  users: TenantRow & {
    id: Generated<string>;
    name: string;
    email: string | null;
    phone: string | null;
    passwordHash: string;
    role: Role;
    active: Generated<boolean>;
    fenceExempt: Generated<boolean>;
  };
  tokens: TenantRow & { hash: string; userId: string; expiresAt: string };
  teams: TenantRow & { id: Generated<string>; name: string };
  teamMembers: TenantRow & { userId: string; teamId: string };
  notifications: TenantRow & {
    id: Generated<string>;
    userId: string;
    title: string;
    body: string;
    targetType: NotificationTarget;
    targetId: string | null;
    createdAt: string;
    readAt: string | null;
  };
  counters: TenantRow & { name: string; value: number };
  actions: TenantRow & { clientId: string; userId: string; kind: string; targetId: string };
}
