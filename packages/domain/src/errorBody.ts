/** The schema of an error response. It is apart from `errors.ts` so that the app's launch does not load zod. */
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE, type ErrorBody, type ErrorCode } from './errors';

export const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
