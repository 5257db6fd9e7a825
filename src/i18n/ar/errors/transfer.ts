import type { TransferErrorCode } from '../../../services/api/generated';

export const transferErrors = {
  unsupported_file:
    'اختر ملف Excel بصيغة xlsx أو ملف CSV. احفظ الملف القديم أو المحمي بصيغة xlsx أولًا.',
  unsupported_encoding: 'تعذّرت قراءة ترميز النص في الملف. احفظه في Excel بصيغة CSV UTF-8 أو xlsx.',
  empty_file: 'لا توجد صفوف تحت عناوين الملف.',
  too_many_rows: 'الحد الأقصى {{max_rows, quantity}} صف في الملف. قسّمه واستورد كل جزء.',
  file_expands_too_much:
    'يتجاوز الملف بعد فكّه {{max_mib}} ميغابايت. انسخ القائمة وحدها إلى ملف جديد.',
  missing_columns: 'اختر عمودًا لكل حقل مطلوب.',
} satisfies Record<TransferErrorCode, string>;
