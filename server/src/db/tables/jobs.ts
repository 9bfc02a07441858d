import type { Checklist, Priority, TicketStatus, VisitStatus } from '@workforce/domain';
import type { Generated } from 'kysely';
import type { Json, TenantRow } from './columns';

export interface JobTables {
  tickets: TenantRow & {
    id: Generated<string>;
    number: number;
    customerId: string;
    subject: string;
    description: string;
    priority: Priority;
    status: TicketStatus;
    assigneeId: string | null;
    teamId: string;
    raisedBy: string;
    createdAt: string;
    updatedAt: string;
  };
  visits: TenantRow & {
    id: Generated<string>;
    customerId: string;
    ticketId: string | null;
    technicianId: string;
    scheduledAt: string;
    status: VisitStatus;
    checklist: Json<Checklist>;
    travelStartedAt: string | null;
    arrivedAt: string | null;
    finishedAt: string | null;
    arrivedLat: number | null;
    arrivedLng: number | null;
    overrideDistanceM: number | null;
    overrideNote: string | null;
    note: string | null;
    failReason: string | null;
  };
}
