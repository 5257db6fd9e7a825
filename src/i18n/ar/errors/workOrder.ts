import type { WorkOrderErrorCode } from '../../../services/api/generated';

export const workOrderErrors = {
  invalid_stage: 'لا يمكن تنفيذ ذلك في المرحلة الحالية لأمر العمل.',
  work_order_closed: 'أمر العمل مغلق.',
  work_order_invoiced: 'ألغِ الفاتورة {{number, isolate}} قبل إلغاء أمر العمل.',
  handover_needs_invoice: 'أصدر الفاتورة قبل تسليم السيارة.',
  handover_needs_payment: 'بقي {{balance, money}} يجب سداده قبل التسليم.',
  not_a_technician: 'لم يعد هذا الشخص فنيًا في الورشة. اختر غيره.',
  invalid_task_status: 'غيّر شخص آخر حالة هذه المهمة.',
  task_is_billed: 'وافق العميل على هذه المهمة. اسحب بندها من عرض السعر بدلًا من ذلك.',
  inspection_empty: 'قيّم بندًا واحدًا على الأقل قبل إنهاء الفحص.',
  too_many_inspection_items: 'بلغ عدد البنود الحد الأقصى وهو {{max}}.',
} satisfies Record<WorkOrderErrorCode, string>;
