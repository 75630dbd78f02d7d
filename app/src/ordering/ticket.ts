import type { OrderItem } from '@tableside/core/api';

/** Items of one order. Each carries the order's table, number and allergies. */
export type Ticket = [OrderItem, ...OrderItem[]];

/** Tickets come in the order of their first items. */
export function ticketsOf(items: readonly OrderItem[]): Ticket[] {
  const tickets = new Map<string, Ticket>();
  for (const item of items) {
    const ticket = tickets.get(item.orderId);
    if (ticket) ticket.push(item);
    else tickets.set(item.orderId, [item]);
  }
  return [...tickets.values()];
}
