import type { RosterResult } from '@school-wallet/contract/staff';
import { Choice, Form } from '../parts/Form';
import { Card } from '../parts/Layout';
import { RowMessages, Students } from './RowTables';
import { counted, describeChanges } from './wording';

interface Props {
  fileName: string;
  result: RosterResult;
  onImport(addGuardians: string | undefined): Promise<unknown>;
}

function Verdict({ result, onImport }: Omit<Props, 'fileName'>) {
  const { imported, problems, additions, additions_token } = result;
  const changes = describeChanges(result.changes);
  if (problems.length > 0) {
    return (
      <>
        <p role="alert" className="notice bad">
          {counted(problems.length, 'problem')}, so nothing was imported. Correct the file, save it and choose
          it again.
        </p>
        <RowMessages label="Problems" rows={problems} />
      </>
    );
  }
  if (imported || !changes) {
    return (
      <p role="status" className="notice good">
        {changes ? `Imported ${changes}.` : 'There is nothing new to import.'}
      </p>
    );
  }
  return (
    <Form submit="Import" onSubmit={(typed) => onImport(typed.optional('add_guardians') ?? undefined)}>
      <p role="status">No problems found. Importing adds {changes}.</p>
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

export function Review({ fileName, result, onImport }: Props) {
  return (
    <>
      <Card title={fileName}>
        <Verdict result={result} onImport={onImport} />
        {result.notes.length > 0 && <RowMessages label="Left as it is" rows={result.notes} />}
      </Card>
      {result.problems.length === 0 && (
        <Card title={`${counted(result.students.length, 'student')} in the file`}>
          <Students rows={result.students} />
        </Card>
      )}
    </>
  );
}
