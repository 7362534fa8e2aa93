import type { Extra } from '@school-wallet/contract';
import { Button, ErrorNotice, Group, Row } from '@/components/common';
import { MESSAGES } from '@/constants/messages';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { useWithdrawExtra } from '@/hooks/limits/limits';
import { useOnline } from '@/store/connection';
import { useIsGuardian } from '@/store/session';
import { toast } from '@/store/toast';
import { describeExtra } from './wording';

/** The extras in force. A guardian can withdraw each. */
export function Extras({ studentId, extras = [] }: { studentId: string; extras?: Extra[] }) {
  const isGuardian = useIsGuardian();
  const online = useOnline();
  const isAfterWrite = useIsAfterWrite();
  const withdraw = useWithdrawExtra(studentId);
  if (extras.length === 0) return null;
  return (
    <>
      <Group>
        {extras.map(({ id, period, amount_minor, granted_by_name }) => {
          const title = describeExtra({ period, amount_minor });
          return (
            <Row
              key={id}
              icon={isGuardian ? undefined : 'gift'}
              tone="success"
              title={title}
              subtitle={isGuardian && !online ? MESSAGES.offline : `From ${granted_by_name}`}
              trailing={
                isGuardian && (
                  <Button
                    compact
                    variant="link"
                    label="Withdraw"
                    accessibilityLabel={`Withdraw ${title}`}
                    disabled={!online || isAfterWrite}
                    loading={withdraw.isPending && withdraw.variables === id}
                    onPress={() => withdraw.mutate(id, { onSuccess: () => toast('Extra withdrawn.') })}
                  />
                )
              }
            />
          );
        })}
      </Group>
      <ErrorNotice error={withdraw.error} />
    </>
  );
}
