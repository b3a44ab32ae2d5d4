import type { MovementKind, StockMovement } from '@/lib/db/schema/stock';

import { prorateAmount } from './quantity';

export type MovementInput = Pick<StockMovement, 'kind' | 'qty_milli' | 'value_minor'>;

export interface StockState {
  stock_qty_milli: number;
  stock_value_minor: number;
  /** The last average cost as an unrounded ratio, which still applies when stock is 0 or less. */
  average_qty_milli: number;
  average_value_minor: number;
}

/** A movement's signed effect, and the product's state after it. */
export interface MovementValuation extends StockState {
  qty_change_milli: number;
  value_change_minor: number;
}

/** Quantity that left beyond stock, at its provisional cost. */
interface Deficit {
  valuation: MovementValuation;
  qtyMilli: number;
  costMinor: number;
}

export const EMPTY_STOCK: StockState = {
  stock_qty_milli: 0,
  stock_value_minor: 0,
  average_qty_milli: 0,
  average_value_minor: 0,
};

export const OUTGOING_KINDS: MovementKind[] = ['sale', 'material', 'write_off'];

function calculateAverageCost(state: StockState, qtyMilli: number): number {
  return prorateAmount(state.average_value_minor, qtyMilli, state.average_qty_milli);
}

function getQuantityChange(movement: MovementInput, stockQtyMilli: number): number {
  if (movement.kind === 'count') return movement.qty_milli - stockQtyMilli;
  return OUTGOING_KINDS.includes(movement.kind) ? -movement.qty_milli : movement.qty_milli;
}

/** Reprices `deficits` at the price of `incoming`, oldest first. Returns the value left over. */
function coverDeficits(deficits: Deficit[], incoming: MovementValuation): number {
  let qtyMilli = incoming.qty_change_milli;
  let valueMinor = incoming.value_change_minor;
  while (qtyMilli > 0 && deficits[0]) {
    const deficit = deficits[0];
    const coveredMilli = Math.min(deficit.qtyMilli, qtyMilli);
    const provisionalCostMinor = prorateAmount(deficit.costMinor, coveredMilli, deficit.qtyMilli);
    const actualCostMinor = prorateAmount(valueMinor, coveredMilli, qtyMilli);
    deficit.valuation.value_change_minor += provisionalCostMinor - actualCostMinor;
    deficit.qtyMilli -= coveredMilli;
    deficit.costMinor -= provisionalCostMinor;
    qtyMilli -= coveredMilli;
    valueMinor -= actualCostMinor;
    if (deficit.qtyMilli === 0) deficits.shift();
  }
  return valueMinor;
}

function applyIncoming(previous: StockState, next: MovementValuation, deficits: Deficit[]): void {
  const heldValueMinor = calculateAverageCost(previous, Math.max(previous.stock_qty_milli, 0));
  const leftoverValueMinor = coverDeficits(deficits, next);
  const hasStock = next.stock_qty_milli > 0;
  next.average_qty_milli = hasStock ? next.stock_qty_milli : next.qty_change_milli;
  next.average_value_minor = hasStock
    ? heldValueMinor + leftoverValueMinor
    : next.value_change_minor;
}

function applyOutgoing(previous: StockState, next: MovementValuation, deficits: Deficit[]): void {
  if (next.stock_qty_milli > 0) {
    next.average_qty_milli = next.stock_qty_milli;
    next.average_value_minor += next.value_change_minor;
  } else if (next.stock_qty_milli < 0) {
    const heldQtyMilli = Math.max(previous.stock_qty_milli, 0);
    deficits.push({
      valuation: next,
      qtyMilli: -next.qty_change_milli - heldQtyMilli,
      costMinor: -next.value_change_minor - calculateAverageCost(previous, heldQtyMilli),
    });
  }
}

/**
 * Values one product's `movements`, in order, at the moving average cost. `openingState` carries
 * no deficits, so its stock may be negative only when every movement is outgoing.
 */
export function calculateStockValuation(
  movements: MovementInput[],
  openingState: StockState = EMPTY_STOCK,
): MovementValuation[] {
  const valuations: MovementValuation[] = [];
  const deficits: Deficit[] = [];
  for (const movement of movements) {
    const previous = valuations.at(-1) ?? openingState;
    const qtyChangeMilli = getQuantityChange(movement, previous.stock_qty_milli);
    const statedValueMinor = qtyChangeMilli > 0 ? movement.value_minor : null;
    const next = {
      ...previous,
      qty_change_milli: qtyChangeMilli,
      value_change_minor: statedValueMinor ?? calculateAverageCost(previous, qtyChangeMilli),
      stock_qty_milli: previous.stock_qty_milli + qtyChangeMilli,
    };
    if (qtyChangeMilli > 0) applyIncoming(previous, next, deficits);
    else applyOutgoing(previous, next, deficits);
    valuations.push(next);
  }

  // Covering a deficit changes an earlier cost, so the running value needs a second pass.
  let stockValueMinor = openingState.stock_value_minor;
  for (const valuation of valuations) {
    stockValueMinor += valuation.value_change_minor;
    valuation.stock_value_minor = stockValueMinor;
  }
  return valuations;
}
