import type { ImportProblem, ImportSurvey, ImportTally } from '@workforce/domain';
import type { Table } from './table';

/** Whatever was guessed or left out for the file as a whole. */
export function remarksOn(table: Table, survey: ImportSurvey, tally: ImportTally): ImportProblem[] {
  const { header, name, passedOver } = table;
  const { balanceColumn } = survey;
  const remarks: ImportProblem[] = [];
  const remark = (message: string, row: number = header.row): number =>
    remarks.push({ row, message });

  if (!header.recognised) {
    remark(
      'This row was taken for the headings. If it is a customer, add a row of headings above it',
    );
  }
  if (survey.rowCount === 0) {
    remark('There are no customers below the headings');
  }
  if (passedOver.length > 0) {
    remark(`Only the sheet "${name}" was read. Import "${passedOver.join('", "')}" separately`);
  }
  if (balanceColumn && !survey.rules().balance) {
    remark(
      `Balances are left out until you say whether "${balanceColumn.heading}" is what the customer owes (balance=owed) or has on deposit (balance=deposit)`,
    );
  }
  if (tally.firstLocationKept !== undefined) {
    const others = tally.counts.locationsKept - 1;
    remark(
      `The coordinates in this row${others > 0 ? ` and ${others} more` : ''} are left out, as your staff have captured or entered others. To change those, edit the customer`,
      tally.firstLocationKept,
    );
  }
  return remarks;
}
