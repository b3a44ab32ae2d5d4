import { FakeBilling } from '@/dev/fakes/fake-billing';

import { listPlans } from './plans';

test('lists the yearly plan first, with its savings rounded down', async () => {
  expect(await listPlans(new FakeBilling())).toEqual([
    { productId: 'tallyday_pro_yearly', displayPrice: '$59.99', savingsPercent: 37 },
    { productId: 'tallyday_pro_monthly', displayPrice: '$7.99', savingsPercent: 0 },
  ]);
});

test('claims no savings when the store sells only the yearly plan', async () => {
  const billing = new FakeBilling();
  const yearlyProduct = { id: 'tallyday_pro_yearly', displayPrice: '¥9,000', price: '9000' };
  jest.spyOn(billing, 'listProducts').mockResolvedValue([yearlyProduct]);

  expect(await listPlans(billing)).toMatchObject([{ savingsPercent: 0 }]);
});

test('reports a store without products as an error', async () => {
  const billing = new FakeBilling();
  jest.spyOn(billing, 'listProducts').mockResolvedValue([]);

  await expect(listPlans(billing)).rejects.toThrow('The store');
});
