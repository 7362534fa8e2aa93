import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { wristband } from '../schemas/accounts';
import { bandPin, bandSerial, byId } from '../schemas/fields';
import { ticket } from '../schemas/tickets';

/** The band that the guardian was shown. If another is in use by now, the call is refused. */
const shown = z.object({ serial: bandSerial.optional() });
const action = {
  method: 'POST',
  access: 'guardian',
  params: byId,
  body: shown,
  response: wristband,
} as const;

export const wristbandApi = defineEndpoints({
  activate: {
    ...action,
    path: '/wards/:id/wristband/activate',
    summary: 'Activate a band, marking the previous one lost',
    body: z.object({
      serial: bandSerial,
      pin: bandPin,
      /** The band that the guardian was shown, or null if they were shown none. */
      replaces: bandSerial.nullish(),
    }),
  },
  suspend: { ...action, path: '/wards/:id/wristband/suspend', summary: 'Suspend the band' },
  resume: { ...action, path: '/wards/:id/wristband/resume', summary: 'Resume a suspended band' },
  lost: { ...action, path: '/wards/:id/wristband/lost', summary: 'Report the band lost, for good' },
  found: { ...action, path: '/wards/:id/wristband/found', summary: 'Say that a missing band has been found' },
  setPin: {
    ...action,
    path: '/wards/:id/wristband/pin',
    summary: 'Set a new band PIN',
    body: shown.extend({ pin: bandPin }),
  },
  reportMissing: {
    method: 'POST',
    path: '/wards/:id/wristband/missing',
    summary: 'Tell the guardians and the school that the band is missing',
    access: 'student',
    params: byId,
    response: ticket,
  },
});
