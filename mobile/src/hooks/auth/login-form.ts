import { fields } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '@/hooks/common/forms';
import { forgetAccount, logIn } from '@/services/session';
import { confirm } from '@/store/dialog';
import { useKnownAccounts, type KnownAccount } from '@/store/known-accounts';
import { useSession } from '@/store/session';
import { typedAccountId } from './account-id';

const schema = z.object({ account_id: typedAccountId, password: fields.password });

export function useLoginForm(recoveredId: string | undefined) {
  const ended = useSession((session) => session.ended);
  const known = useKnownAccounts();
  const form = useZodForm(schema, {
    account_id: recoveredId ?? ended?.accountId ?? known[0]?.accountId ?? '',
    password: '',
  });
  const { mutate, error, variables, isPending, isIdle } = useMutation({
    meta: { refreshes: false },
    mutationFn: ({ account_id, password }: z.output<typeof schema>) => logIn(account_id, password),
  });

  const typedId = useWatch({ control: form.control, name: 'account_id' });
  const accountId = typedAccountId.safeParse(typedId).data;
  // An ID that is being typed keeps its field, even if it turns out to be on the list.
  const isTyped = form.formState.dirtyFields.account_id;
  const choose = (account?: KnownAccount) =>
    form.reset({ account_id: account?.accountId ?? '', password: '' }, { keepFieldsRef: true });

  async function askToRemove(account: KnownAccount) {
    const agreed = await confirm({
      title: `Remove ${account.name ?? account.accountId} from this phone?`,
      message: `The account and its money stay as they are. To log in here again, type the ID ${account.accountId}.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    if (account.accountId === accountId) choose();
    await forgetAccount(account.userId);
  }

  return {
    form,
    known,
    typedId,
    accountId,
    chosen: isTyped ? undefined : known.find((account) => account.accountId === accountId),
    // Each is about one account, so neither shows under another's ID.
    ending: isIdle && ended?.accountId === accountId ? ended?.reason : undefined,
    error: variables?.account_id === accountId ? error : null,
    isPending,
    choose,
    askToRemove,
    // A lock does not stop a try: the school may have lifted it, and only the server knows.
    submit: form.handleSubmit((values) => isPending || mutate(values)),
  };
}
