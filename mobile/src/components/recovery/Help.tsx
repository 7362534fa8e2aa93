import { useState } from 'react';
import { hasCode } from '@/api/errors';
import { Button, ErrorNotice, Group, Row, Sheet } from '@/components/common';
import { SchoolPhones } from '@/components/support/SchoolPhones';
import { useKnownAccounts } from '@/store/known-accounts';
import { NoticeAction } from './NoticeAction';

export function HelpButton({ label, inNotice }: { label: string; inNotice?: boolean }) {
  const [open, setOpen] = useState(false);
  const schools = useKnownAccounts().flatMap(({ school }) => school ?? []);
  const opener = { label, onPress: () => setOpen(true) };
  return (
    <>
      {inNotice ? <NoticeAction {...opener} /> : <Button {...opener} variant="link" />}
      <Sheet visible={open} title="Getting back in" onClose={() => setOpen(false)}>
        <SchoolPhones schools={schools} />
        <Group>
          <Row
            icon="hash"
            title="Check the account ID"
            subtitle={
              'It is on the slip from your school, or use "Text me my ID". A mistyped ID gets no code.'
            }
          />
          <Row
            icon="smartphone"
            title="Look at the right phone"
            subtitle="Each SMS goes to the number that the school has. For a student, that may be a parent's. On a weak signal it can take a few minutes."
          />
          <Row
            icon="home"
            title="Ask the school office"
            subtitle="Lost SIM, new number or no tries left? Go in person with your ID card. They can change the number and give you a temporary password."
          />
        </Group>
        <Button label="Got it" variant="secondary" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

/** Why a step of recovery failed. At a cap, the school is the way on. */
export function RecoveryError({ error }: { error: unknown }) {
  const capped = hasCode(error, 'too_many_codes', 'too_many_tries', 'invalid_code') && !!error.retryAt;
  return (
    <ErrorNotice error={error}>
      {capped && <HelpButton label="What the school can do" inNotice />}
    </ErrorNotice>
  );
}
