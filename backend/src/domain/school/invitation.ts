import { firstName } from '@school-wallet/contract';
import type { Notice } from '../notification/notify';

/** For a guardian who is asked to take a ward of another school. */
export function invitationNotice(guardianId: string, wardName: string, schoolName: string): Notice {
  return {
    to: { user: guardianId },
    kind: 'ward_invitation',
    title: `Is ${firstName(wardName)} your ward?`,
    body: `${schoolName} would like to link ${wardName} to your account. Accept or decline on Home.`,
    subject: {},
  };
}
