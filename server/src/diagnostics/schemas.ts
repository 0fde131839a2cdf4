import { z } from 'zod';

export const diagnosticsRequestSchema = z
  .strictObject({ installId: z.uuid() })
  .meta({ id: 'DiagnosticsRequest' });
