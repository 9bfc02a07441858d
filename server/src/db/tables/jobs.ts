import type {
  Checklist,
  Priority,
  TicketEvent,
  TicketStatus,
  Visit,
  VisitStatus,
} from '@workforce/domain';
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
  ticketEvents: TenantRow &
    Omit<TicketEvent, 'userName' | 'photoKeys'> & {
      /** The order of arrival, which settles equal times. */
      position: number;
      photoKeys: Json<string[]>;
    };
  ticketHandovers: TenantRow & { ticketId: string; userId: string; status: TicketStatus };
  photos: TenantRow & {
    key: Generated<string>;
    uploadedBy: string;
    uploadedAt: string;
    ticketId: string | null;
    jpeg: Buffer;
  };
  visitHandovers: TenantRow & { visitId: string; userId: string; visit: Json<Visit> };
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
    arrivedAccuracyM: number | null;
    mocked: Generated<boolean>;
    overrideDistanceM: number | null;
    overrideNote: string | null;
    note: string | null;
    failReason: string | null;
    receivedLate: Json<Visit['receivedLate'], string | undefined>;
  };
}
