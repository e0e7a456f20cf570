/** The profile that fills in pre-arrival forms: contact details, aircraft and loyalty programs. */
import { z } from 'zod';
import { userSchema } from './account';
import {
  allowBlank,
  createCodeSchema,
  createLineSchema,
  createRequiredLineSchema,
  createTextSchema,
  externalIdSchema,
} from './text';

export const tailNumberSchema = createCodeSchema(
  /^[A-Z0-9-]{2,10}$/,
  'Use 2 to 10 letters, digits or hyphens, such as N123AB.',
);
export const aircraftTypeSchema = createCodeSchema(
  /^[A-Z0-9]{2,4}$/,
  'Use the ICAO type code, such as GLF6.',
);

const PHONE_PATTERN = /^[+(]{0,2}(\d[\s().\-–/]*){5,20}((ext\.?|x|#|,)\s*\d{1,8})?$/i;

export const personNameSchema = createLineSchema(100);
export const companySchema = allowBlank(createLineSchema(100));
/** A number for a person to read and dial, kept as typed. May be empty. */
export const phoneSchema = createLineSchema(40).refine(
  (text) => text === '' || PHONE_PATTERN.test(text),
  'Enter a phone number, such as +1 201 555 0142.',
);
export const MEMBER_NUMBER_MAX_LENGTH = 40;

export const aircraftInputSchema = z.object({
  id: externalIdSchema.optional(),
  tailNumber: tailNumberSchema,
  type: aircraftTypeSchema,
  isDefault: z.boolean().default(false),
});

export const LOYALTY_KINDS = ['hotel', 'car'] as const;

export const loyaltyProgramInputSchema = z.object({
  id: externalIdSchema.optional(),
  kind: z.enum(LOYALTY_KINDS, 'Choose hotel or car.'),
  programName: createRequiredLineSchema(60, 'Enter the name of the program.'),
  memberNumber: createRequiredLineSchema(MEMBER_NUMBER_MAX_LENGTH, 'Enter your member number.'),
  preference: allowBlank(createLineSchema(200)).default(null),
});

const aircraftListSchema = z
  .array(aircraftInputSchema)
  .max(100, 'Keep at most 100 aircraft.')
  .refine((list) => list.filter((aircraft) => aircraft.isDefault).length <= 1, 'Choose one default aircraft.')
  .superRefine((list, context) => {
    const tailNumbers = list.map((aircraft) => aircraft.tailNumber);
    const repeatIndex = tailNumbers.findIndex((tailNumber, index) => tailNumbers.indexOf(tailNumber) < index);
    if (repeatIndex < 0) return;
    const message = 'This tail number is already in your profile.';
    context.addIssue({ code: 'custom', path: [repeatIndex, 'tailNumber'], message });
  });

export const contactDetailsSchema = z.object({
  fullName: personNameSchema,
  phone: phoneSchema,
  company: companySchema,
  preferenceNotes: allowBlank(createTextSchema(1000)),
});

/** The body of `PUT /profile`. A field that is left out keeps its value. */
export const profileUpdateSchema = contactDetailsSchema.partial().extend({
  version: z.int32('Give the version of the profile that you edited.'),
  aircraft: aircraftListSchema.optional(),
  loyaltyPrograms: z.array(loyaltyProgramInputSchema).max(40, 'Keep at most 40 programs.').optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

const aircraftSchema = aircraftInputSchema.extend({ id: z.string() });
export type Aircraft = z.infer<typeof aircraftSchema>;

const loyaltyProgramSchema = loyaltyProgramInputSchema.extend({ id: z.string() });
export type LoyaltyProgram = z.infer<typeof loyaltyProgramSchema>;

export const profileSchema = userSchema.extend({
  preferenceNotes: z.string().nullable(),
  aircraft: z.array(aircraftSchema),
  loyaltyPrograms: z.array(loyaltyProgramSchema),
  version: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;
