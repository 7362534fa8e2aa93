import { ROSTER_COLUMNS, type RosterSheet } from '@school-wallet/contract/staff';
import { Choice, Tick } from '../parts/Form';
import { Card } from '../parts/Layout';
import type { Chosen } from './upload';

type Heading = RosterSheet['headings'][number];

interface Props {
  sheets: RosterSheet[];
  choices: Chosen['choices'];
  disabled: boolean;
  onChange(choices: Chosen['choices']): void;
}

const letterOf = ({ key }: Heading) => key.replace(/^\d+/, '');
const titlesOf = ({ headings }: RosterSheet) =>
  headings.map((column) => letterOf(column) + column.heading).join();

export function Columns({ sheets, choices, disabled, onChange }: Props) {
  const isRead = ({ key, read }: RosterSheet) => (key in choices ? choices[key] === 'read' : read);

  /** A choice holds for every sheet with the same headings, since a workbook may have one for each class. */
  function choose(sheet: RosterSheet, column: Heading, meaning: string) {
    const alike = sheets.filter((other) => isRead(other) && titlesOf(other) === titlesOf(sheet));
    onChange({
      ...choices,
      ...Object.fromEntries(alike.map(({ key }) => [key + letterOf(column), meaning])),
    });
  }

  return sheets.map((sheet) => {
    const title = sheets.length > 1 ? `Columns of ${sheet.sheet}` : 'Columns';
    return (
      <Card key={sheet.key} title={title}>
        {sheets.length > 1 && (
          <Tick
            label={`Read the sheet ${sheet.sheet}`}
            checked={isRead(sheet)}
            disabled={disabled}
            onChange={({ target }) =>
              onChange({ ...choices, [sheet.key]: target.checked ? 'read' : 'ignored' })
            }
          />
        )}
        {isRead(sheet) && (
          <div className="roster-columns">
            {sheet.headings.map((column) => (
              <Choice
                key={column.key}
                name={column.key}
                label={column.heading || `Column ${letterOf(column)}`}
                hint={column.example ? `First value: ${column.example}` : 'Empty'}
                options={ROSTER_COLUMNS}
                value={choices[column.key] ?? column.taken_for}
                disabled={disabled}
                onChange={({ target }) => choose(sheet, column, target.value)}
              />
            ))}
          </div>
        )}
      </Card>
    );
  });
}
