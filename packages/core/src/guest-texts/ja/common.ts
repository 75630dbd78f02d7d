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
  'common.tooOften': '操作が多すぎます。%{minutes}分後にお試しください。',
  'common.failed': '問題が発生しました',
  'common.more': '%{name}を1つ増やす',
  'common.fewer': '%{name}を1つ減らす',
  'common.table': 'テーブル %{label}',
  'common.total': '合計',
  'refused.paid': 'このテーブルはお支払い済みです。店員にお声がけください。',
  'refused.billVoid': 'ご注文が再開されたため、このお会計は無効になりました。',
  'refused.billChanged': 'お会計が変わりました。新しい合計をご確認ください。',
  'refused.charging':
    'このテーブルのカード決済を処理しています。少ししてからお試しください。',
  'refused.mail':
    'コードを送信できませんでした。ログインしなくてもご注文いただけます。',
  'refused.server':
    'ただいまお店のシステムで処理できません。もう一度お試しいただくか、店員にお声がけください。',
  'tab.menu': 'メニュー',
  'tab.cart': 'カート',
  'tab.table': 'テーブル',
  'status.new': '送信済み',
  'status.preparing': '調理中',
  'status.ready': 'できあがり',
  'status.served': '提供済み',
  'status.cancelled': '取消済み',
};
