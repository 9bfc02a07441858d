import type { ImportProblem, ImportQuery, ImportSurvey } from '@workforce/domain';
import type { Table } from './table';

/** Whatever was guessed or left out for the file as a whole. */
export function remarksOn(table: Table, survey: ImportSurvey, query: ImportQuery): ImportProblem[] {
  const { header, legacyEncoding, name, passedOver } = table;
  const { balanceColumn, firstAccented } = survey;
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
  if (legacyEncoding && firstAccented && !query.encoding) {
    remark(
      `The file is not Unicode and was read as ${legacyEncoding}. If ${firstAccented.value} is spelt wrongly, choose another encoding or save the file as "CSV UTF-8"`,
      firstAccented.row,
    );
  }
  return remarks;
}
