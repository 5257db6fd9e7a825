import type { TransferErrorCode } from '../../../services/api/generated';

export const transferErrors = {
  unsupported_file:
    'Choose an Excel (.xlsx) or CSV file. Save an older or protected workbook as .xlsx first.',
  unsupported_encoding:
    "This file's text encoding can't be read. In Excel, save it as “CSV UTF-8” or as .xlsx.",
  empty_file: 'This file has no rows under its headers.',
  too_many_rows: 'A file can hold {{max_rows, quantity}} rows. Split it and import each part.',
  file_expands_too_much:
    'This file unpacks to more than {{max_mib}} MB. Copy just the list into a new file.',
  missing_columns: 'Choose a column for each required field.',
} satisfies Record<TransferErrorCode, string>;
