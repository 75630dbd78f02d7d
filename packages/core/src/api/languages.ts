import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { LangCode, requiredText } from './fields';

export const Language = z.object({
  restaurantId: z.string(),
  code: z.string(),
  name: z.string(),
  enabled: z.boolean(),
});
export type Language = z.infer<typeof Language>;

export const LanguageInput = z.object({
  code: LangCode,
  name: requiredText(60),
});

export const languageEndpoints = endpoints({
  'GET /languages': {
    summary: "The restaurant's languages",
    allow: ROLES,
    reply: z.array(Language),
  },
  'POST /languages': {
    summary: 'Add a language',
    allow: ['admin'],
    body: LanguageInput,
    reply: Language,
    status: 201,
  },
  'PATCH /languages/:code': {
    summary: 'Rename, enable or disable a language',
    allow: ['admin'],
    body: z
      .object({ name: LanguageInput.shape.name, enabled: z.boolean() })
      .partial(),
    reply: Language,
  },
  'POST /languages/:code/default': {
    summary:
      'Make a language the default; texts that it lacks are copied from the old one',
    allow: ['admin'],
  },
  'DELETE /languages/:code': {
    summary: 'Delete a language and its translations',
    allow: ['admin'],
  },
});
