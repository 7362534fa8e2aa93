import { supportApi, TICKET_CATEGORIES } from '@school-wallet/contract';
import { z } from 'zod';
import { useMe, useWards } from '@/hooks/account/account';
import { useZodForm } from '@/hooks/common/forms';
import type { StackParams } from '@/navigation/routes';

const OWN_ACCOUNT = 'own';

/** A ticket goes to one school, so a guardian who deals with several is asked whom it is about. */
export function useTicketForm(params: StackParams['NewTicket']) {
  const me = useMe().data;
  const wards = useWards().data ?? [];
  const mustChoose = me !== undefined && wards.some(({ school }) => school.id !== me.school.id);
  const schema = supportApi.open.body.extend({
    ward_id: z
      .string()
      .refine((chosen) => chosen !== '' || !mustChoose, 'Choose who it is about.')
      .transform((chosen) => wards.find(({ id }) => id === chosen)?.id),
  });
  const form = useZodForm(schema, {
    subject: '',
    category: TICKET_CATEGORIES.find((category) => category === params?.category) ?? 'payment',
    message: '',
    ward_id: '',
    txn_reference: params?.reference ?? '',
  });
  const people = mustChoose && [
    { value: '', label: 'Choose a person' },
    ...wards.map(({ id, full_name, school }) => ({ value: id, label: `${full_name}, ${school.name}` })),
    { value: OWN_ACCOUNT, label: `My own account, ${me.school.name}` },
  ];
  return { form, people };
}
