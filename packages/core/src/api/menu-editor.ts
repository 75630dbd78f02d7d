import { z } from 'zod';
import { endpoints } from './endpoint';

export const menuEditorEndpoints = endpoints({
  'POST /photos': {
    summary: "Upload a picture, to be set as a dish's photoUrl within a day",
    allow: ['admin'],
    upload: true,
    reply: z.object({ photoUrl: z.string() }),
    status: 201,
  },
  'GET /photos/:id': {
    summary: 'A dish photo, which never changes',
    allow: ['anyone'],
    query: z.object({ size: z.enum(['list', 'detail']).default('detail') }),
    file: 'image/webp',
  },
});
