import { groupBy, keyBy, orderBy, sumBy } from 'es-toolkit';

import { type Service, services } from '@/lib/db/schema/services';
import { allocateAmount, divideRounded } from '@/lib/money/arithmetic';
import type { Money } from '@/lib/money/money';
import { getDurationMin } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import type { PeriodContext } from './context';
import { listVisitGroups, type MaterialCost, type VisitGroup } from './visit-groups';

/** Amounts are in the base currency. */
interface ServiceShare {
  service: Service;
  visitCount: number;
  durationMin: number;
  revenueMinor: number;
  materialCostMinor: number;
}

export interface ServiceProfit extends ServiceShare {
  profitMinor: number;
  profitPerHourMinor: number;
}

interface ServiceProfitReport {
  /** Highest profit per hour first. Excludes each visit whose price or materials lack a rate. */
  rows: ServiceProfit[];
  unconvertedCosts: Money[];
}

/**
 * Allocates the price and the materials of no particular service by the booked prices, and the
 * duration by the services' default durations.
 */
function allocateVisit(visit: VisitGroup, visitServices: Service[]): ServiceShare[] {
  const { visitCount, materialCosts } = visit;
  const sumCosts = (costs: MaterialCost[]): number => sumBy(costs, (cost) => cost.amountMinor);
  const priceWeights = visitServices.map(({ id }) => visit.service_prices_minor[id] ?? 0);
  const durationWeights = visitServices.map((service) => service.duration_min);
  const commonCosts = materialCosts.filter(({ serviceId }) =>
    visitServices.every(({ id }) => id !== serviceId),
  );
  const revenues = allocateAmount(visit.price_minor * visitCount, priceWeights);
  const commonCostShares = allocateAmount(sumCosts(commonCosts) * visitCount, priceWeights);
  const durations = allocateAmount(Math.round(getDurationMin(visit)) * visitCount, durationWeights);
  return visitServices.map((service, index) => {
    const ownCosts = materialCosts.filter(({ serviceId }) => serviceId === service.id);
    return {
      service,
      visitCount,
      durationMin: durations[index] ?? 0,
      revenueMinor: revenues[index] ?? 0,
      materialCostMinor: sumCosts(ownCosts) * visitCount + (commonCostShares[index] ?? 0),
    };
  });
}

/** Returns null when `shares` have no duration to divide by. */
function sumShares(service: Service, shares: ServiceShare[]): ServiceProfit | null {
  const durationMin = sumBy(shares, (share) => share.durationMin);
  if (durationMin === 0) return null;
  const revenueMinor = sumBy(shares, (share) => share.revenueMinor);
  const materialCostMinor = sumBy(shares, (share) => share.materialCostMinor);
  const profitMinor = revenueMinor - materialCostMinor;
  return {
    service,
    visitCount: sumBy(shares, (share) => share.visitCount),
    durationMin,
    revenueMinor,
    materialCostMinor,
    profitMinor,
    profitPerHourMinor: divideRounded(BigInt(profitMinor) * 60n, BigInt(durationMin)),
  };
}

export async function getServiceProfitReport(context: PeriodContext): Promise<ServiceProfitReport> {
  const { db, convert, timeZone, baseCurrency: currency } = context;
  const allServices = await db.select().from(services);
  const servicesById = keyBy(allServices, (service) => service.id);
  const shares: ServiceShare[] = [];
  const unconvertedCosts: Money[] = [];

  for (const visit of await listVisitGroups(context)) {
    const { date } = toWallClock(visit.start_at, timeZone);
    const price_minor = convert(visit.price_minor, visit.currency, date);
    const materialCosts: MaterialCost[] = [];
    for (const cost of visit.materialCosts) {
      const amountMinor = convert(cost.amountMinor, cost.currency, date);
      if (amountMinor !== null) materialCosts.push({ ...cost, amountMinor, currency });
      else unconvertedCosts.push({ ...cost, amountMinor: cost.amountMinor * visit.visitCount });
    }
    if (price_minor === null || materialCosts.length < visit.materialCosts.length) continue;
    const visitServices = visit.service_ids.flatMap((id) => servicesById[id] ?? []);
    shares.push(
      ...allocateVisit({ ...visit, price_minor, currency, materialCosts }, visitServices),
    );
  }

  const sharesByServiceId = groupBy(shares, (share) => share.service.id);
  const rows = allServices.flatMap(
    (service) => sumShares(service, sharesByServiceId[service.id] ?? []) ?? [],
  );
  return { rows: orderBy(rows, ['profitPerHourMinor'], ['desc']), unconvertedCosts };
}
