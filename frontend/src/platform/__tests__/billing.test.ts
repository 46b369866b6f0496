import { unavailableBilling } from '../billing';

test('offers no plans', async () => {
  expect(await unavailableBilling.getPlans()).toEqual([]);
});

test('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('monthly')).rejects.toThrow('unavailable');
});
