import { isSupportedRegion } from '@/lib/clients/phone';

import { profileSchema } from './profile-form';
import { listRegionOptions, listTimeZoneOptions } from './regions';

test('the phone parser supports every listed region', () => {
  expect(listRegionOptions().filter(({ value }) => !isSupportedRegion(value))).toEqual([]);
});

test('a time zone is listed by city and country', () => {
  expect(listTimeZoneOptions('UTC')).toContainEqual({
    value: 'America/Argentina/Buenos_Aires',
    label: 'Buenos Aires',
    description: 'Argentina',
  });
});

test.each(['Asia/Calcutta', 'Europe/Berlin'])('the current zone %s is listed once', (timeZone) => {
  expect(listTimeZoneOptions(timeZone).filter(({ value }) => value === timeZone)).toHaveLength(1);
});

test.each([
  ['Etc/GMT-3', 'UTC+3'],
  ['Etc/GMT+10', 'UTC−10'],
])('the fixed-offset zone %s is listed as %s', (value, label) => {
  expect(listTimeZoneOptions(value)[0]).toEqual({ value, label });
});

test('the form refuses a time zone that the device lacks', () => {
  const values = { business_name: '', business_address: '', time_zone: 'Mars/Base', region: 'US' };

  expect(profileSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['time_zone'] }]);
});
