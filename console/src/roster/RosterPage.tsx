import { SECOND_MS } from '@school-wallet/contract';
import { rosterApi } from '@school-wallet/contract/staff';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newKey } from '../api/client';
import { queryClient, useRead } from '../api/queries';
import { Field } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Loaded, Problem } from '../parts/Loaded';
import { showSlips } from '../parts/ShownOnce';
import { useSchool } from '../staff/school';
import { Columns } from './Columns';
import { Progress, RecentImports } from './RecentImports';
import { Review } from './Review';
import { checkRoster, importRoster, openRoster, type Checked, type Chosen } from './upload';
import './roster.css';

const BLANK_ROSTER = `data:text/csv;charset=utf-8,${encodeURIComponent(
  '\ufeffAdmission number,Student name,Class,Student phone,Guardian name,Guardian phone,Relationship,Guardian account ID\r\n',
)}`;

export function RosterPage() {
  const { params } = useSchool();
  const [chosen, setChosen] = useState<Chosen>();
  const [checked, setChecked] = useState<Checked>();
  const checking = useMutation({ mutationFn: (roster: Chosen) => checkRoster(params.id, roster) });
  function check(roster: Chosen) {
    setChosen(roster);
    // Given here, the callback runs only for the latest check.
    checking.mutate(roster, { onSuccess: (fresh) => setChecked(fresh) });
  }
  const opening = useMutation({
    mutationFn: openRoster,
    onMutate() {
      setChecked(undefined);
      checking.reset();
    },
    onSuccess: (roster) => check(roster),
  });
  const importing = useMutation({
    async mutationFn({ roster, addGuardians }: { roster: Checked; addGuardians?: string }) {
      const result = await importRoster(params.id, roster, addGuardians);
      setChecked({ ...roster, result, key: newKey() });
      if (result.slips.length > 0) showSlips(result.slips);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  // Only while something runs, so that an open page does not keep the session alive.
  const [running, setRunning] = useState(false);
  const recent = useRead(
    rosterApi.recent,
    { params },
    { refetchInterval: running || importing.isPending ? SECOND_MS : undefined },
  );
  const underWay =
    recent.data?.items.filter(({ status, accounts }) => status === 'running' && accounts > 0) ?? [];
  if (running !== underWay.length > 0) setRunning(!running);

  return (
    <Page title="Roster">
      <Card>
        <p>
          Choose the school&apos;s own list. It needs each student&apos;s admission number and name, and their
          guardians&apos; names and phones.{' '}
          <a href={BLANK_ROSTER} download="roster.csv">
            Download a blank roster
          </a>
        </p>
        <Field
          name="roster"
          type="file"
          label="Roster file"
          hint="CSV or xlsx. It is checked first, and nothing is imported until you say so."
          accept=".csv,.tsv,.txt,.xlsx"
          required={false}
          disabled={checking.isPending || importing.isPending}
          // Otherwise choosing the same file again, once it is corrected, would not count as a change.
          onClick={({ currentTarget }) => (currentTarget.value = '')}
          onChange={({ target }) => target.files?.[0] && opening.mutate(target.files[0])}
        />
        {checking.isPending && !checked && <p aria-busy="true">Checking…</p>}
        <Problem error={opening.error} />
        <Problem error={checking.error} retry={checked && chosen && (() => check(chosen))} />
      </Card>
      {underWay.map((record) => (
        <Progress key={record.id} of={record} />
      ))}
      {checked && chosen && (
        <Review
          checked={checked}
          outdated={checked.chosen !== chosen}
          onImport={(addGuardians) => importing.mutateAsync({ roster: checked, addGuardians })}
        >
          <Columns
            sheets={checked.result.columns ?? []}
            choices={chosen.choices}
            disabled={importing.isPending}
            onChange={(choices) => check({ ...chosen, choices })}
          />
        </Review>
      )}
      <Loaded query={recent}>
        {({ items }) => <RecentImports imports={items.filter(({ status }) => status !== 'running')} />}
      </Loaded>
    </Page>
  );
}
