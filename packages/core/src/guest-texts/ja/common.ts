import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': '戻る',
  'common.cancel': 'キャンセル',
  'common.close': '閉じる',
  'common.done': '完了',
  'common.retry': '再試行',
  'common.loading': '読み込み中',
  'common.clearSearch': '検索をクリア',
  'common.noConnection': '接続がありません',
  'common.tooSlow': 'サーバーの応答がありません',
  'common.tooOften': '操作が多すぎます。1分ほどお待ちください。',
  'common.failed': '問題が発生しました',
  'common.more': '%{name}を1つ増やす',
  'common.fewer': '%{name}を1つ減らす',
  'common.table': 'テーブル %{label}',
  'common.total': '合計',
  'tab.menu': 'メニュー',
  'tab.cart': 'カート',
  'tab.table': 'テーブル',
  'status.new': '送信済み',
  'status.preparing': '調理中',
  'status.ready': 'できあがり',
  'status.served': '提供済み',
  'status.cancelled': '取消済み',
};
