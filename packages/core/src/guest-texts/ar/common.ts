import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': 'رجوع',
  'common.cancel': 'إلغاء',
  'common.close': 'إغلاق',
  'common.done': 'تم',
  'common.retry': 'حاول مجددًا',
  'common.loading': 'جارٍ التحميل',
  'common.clearSearch': 'مسح البحث',
  'common.noConnection': 'لا يوجد اتصال',
  'common.tooSlow': 'الخادم يستغرق وقتًا طويلًا',
  'common.tooOften': 'محاولات كثيرة. انتظر دقيقة.',
  'common.failed': 'حدث خطأ ما',
  'common.more': 'زيادة %{name}',
  'common.fewer': 'إنقاص %{name}',
  'common.table': 'طاولة %{label}',
  'common.total': 'الإجمالي',
  'tab.menu': 'القائمة',
  'tab.cart': 'السلة',
  'tab.table': 'طاولتي',
  'status.new': 'أُرسل',
  'status.preparing': 'قيد التحضير',
  'status.ready': 'جاهز',
  'status.served': 'قُدِّم',
  'status.cancelled': 'أُلغي',
};
