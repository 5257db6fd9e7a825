import type { StoreErrorCode } from '../../../services/api/generated';

export const storeErrors = {
  insufficient_stock:
    'المخزون لا يكفي: المطلوب {{qty, quantity}} والمتوفر {{on_hand, quantity}} فقط. لم يتغير المخزون.',
  part_archived: 'القطعة {{sku, isolate}} مؤرشفة. استعدها أو اختر قطعة أخرى.',
  sku_in_use: 'رقم هذه القطعة مستخدم الآن لقطعة أخرى. غيّر أحدهما أولًا.',
  part_request_resolved: 'تمت معالجة هذا الطلب من قبل.',
  return_exceeds_issued: 'يمكن إرجاع {{qty, quantity}} فقط.',
  supplier_archived: 'هذا المورد مؤرشف. استعده أو اختر موردًا آخر.',
  supplier_order_status_changed: 'تغيّر أمر الشراء منذ أن فتحته. راجعه مرة أخرى.',
  supplier_order_partly_received: 'وصل جزء من أمر الشراء. أغلقه ناقصًا بدل إلغائه.',
  receipt_exceeds_outstanding: 'الكمية أكبر من المتبقي وهو {{qty, quantity}}.',
} satisfies Record<StoreErrorCode, string>;
