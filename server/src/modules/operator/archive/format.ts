import { idSchema } from '@workforce/domain';
import { z } from 'zod';

/** An archive is gzipped JSON lines: this header, slices of rows with parents first, an end mark. */
export const headerSchema = z.object({
  format: z.literal('isp-workforce-organisation'),
  orgId: idSchema,
  migrations: z.array(z.string()),
});
export type ArchiveHeader = z.infer<typeof headerSchema>;

export const lineSchema = z.union([
  z.object({ table: z.string(), rows: z.array(z.record(z.string(), z.unknown())).min(1) }),
  z.object({ totalRows: z.number() }),
]);
