import type { RosterResult } from '@school-wallet/contract/staff';
import type { ReactNode } from 'react';
import { Choice, Form } from '../parts/Form';
import { Card } from '../parts/Layout';
import { Notes, RowMessages, Students } from './RowTables';
import type { Checked } from './upload';
import { counted, describeChanges } from './wording';

type OnImport = (addGuardians: string | undefined) => Promise<unknown>;

function Verdict({ result, onImport }: { result: RosterResult; onImport: OnImport }) {
  const { imported, problems, notes, additions, additions_token } = result;
  const changes = describeChanges(result);
  if (problems.length > 0) {
    return (
      <>
        <p role="alert" className="notice bad">
          {counted(problems.length, 'problem')}, so nothing was imported. Change the columns below, or correct
          the file and choose it again.
        </p>
        <RowMessages label="Problems" rows={problems} />
      </>
    );
  }
  if (imported || !changes) {
    return (
      <>
        <p role="status" className="notice good">
          {changes || 'There is nothing new to import.'}
        </p>
        <Notes notes={notes} />
      </>
    );
  }
  return (
    <Form submit="Import" onSubmit={(typed) => onImport(typed.optional('add_guardians') ?? undefined)}>
      <p role="status" className={notes.length > 0 ? 'notice warning' : undefined}>
        {changes}{' '}
        {notes.length > 0
          ? `First read the ${notes.length > 1 ? counted(notes.length, 'note') : 'note'} below.`
          : 'No problems found.'}
      </p>
      <Notes notes={notes} />
      {additions_token && (
        <>
          <RowMessages label="New guardians for existing students" rows={additions} />
          <Choice
            required
            name="add_guardians"
            label="Add these guardians?"
            hint="A guardian sees the student's spending and controls their limits and wristband."
            options={{ '': 'Choose', [additions_token]: 'Yes, add them', none: 'No, import only the rest' }}
          />
        </>
      )}
    </Form>
  );
}

interface Props {
  checked: Checked;
  /** The columns have changed since this check, so it must not be imported. */
  outdated: boolean;
  onImport: OnImport;
  /** The columns, to be changed until the file is imported. */
  children: ReactNode;
}

export function Review({ checked: { chosen, key, result }, outdated, onImport, children }: Props) {
  return (
    <>
      <Card title={chosen.name} actions={outdated && <span className="muted">Not checked yet</span>}>
        <fieldset disabled={outdated} className="roster-review">
          <Verdict key={key} result={result} onImport={onImport} />
        </fieldset>
      </Card>
      {!result.imported && children}
      {result.problems.length === 0 && (
        <Card title={`${counted(result.students.length, 'student')} in the file`}>
          <Students rows={result.students} />
        </Card>
      )}
    </>
  );
}
