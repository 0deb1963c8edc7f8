import {z} from 'zod';

export const healthSchema = z.object({
  model: z.string().describe('The model that identifies photos'),
  standInReason: z
    .string()
    .nullable()
    .describe('Why the default model is not the one that runs'),
  catalogueVersion: z.string().describe('Changes whenever a profile does'),
  storageIsFull: z
    .boolean()
    .optional()
    .describe('Then uploads get 503, and everything else still works'),
});
export type Health = z.infer<typeof healthSchema>;
