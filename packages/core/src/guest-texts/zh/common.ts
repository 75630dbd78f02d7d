import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': '返回',
  'common.cancel': '取消',
  'common.close': '关闭',
  'common.done': '完成',
  'common.retry': '重试',
  'common.loading': '加载中',
  'common.clearSearch': '清除搜索',
  'common.noConnection': '无网络连接',
  'common.tooSlow': '服务器响应超时',
  'common.tooOften': '尝试次数过多，请稍候一分钟。',
  'common.failed': '出错了',
  'common.more': '增加一份%{name}',
  'common.fewer': '减少一份%{name}',
  'common.table': '%{label} 号桌',
  'common.total': '合计',
  'tab.menu': '菜单',
  'tab.cart': '购物车',
  'tab.table': '我的餐桌',
  'status.new': '已下单',
  'status.preparing': '制作中',
  'status.ready': '已做好',
  'status.served': '已上菜',
  'status.cancelled': '已取消',
};
