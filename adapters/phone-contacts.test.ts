import { range } from 'es-toolkit';
import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';

import { phoneContacts } from './phone-contacts';

const mockContact = {
  addDate: jest.fn(),
  deleteDate: jest.fn(),
  getDates: jest.fn(),
  setBirthday: jest.fn(),
  getDetails: jest.fn(),
  updatePhone: jest.fn(),
  patch: jest.fn(),
};

jest.mock('expo-contacts', () => ({
  ContactField: { BIRTHDAY: 'birthday', DATES: 'dates' },
  ContactsSortOrder: { GivenName: 'givenName' },
  Contact: Object.assign(
    jest.fn(() => mockContact),
    { create: jest.fn(async () => mockContact), getCount: jest.fn(), getAllDetails: jest.fn() },
  ),
}));

const DETAILS = { id: '1', givenName: 'Ana', familyName: 'Torres', phones: [], emails: [] };
const EMPTY_PATCH = { phones: { added: [], removed: [] }, emails: { added: [], removed: [] } };
const getAllDetails = Contact.getAllDetails as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Contact.getCount).mockResolvedValue(1);
});

test('contacts are read in pages', async () => {
  jest.mocked(Contact.getCount).mockResolvedValue(1001);
  getAllDetails.mockResolvedValue([]);

  await phoneContacts.listContacts();

  expect(getAllDetails.mock.calls.map(([, options]) => options.offset)).toEqual([0, 500, 1000]);
});

test.each([
  ['ios', { birthday: { year: 1604, month: 2, day: 1 } }],
  ['android', { dates: [{ label: 'birthday', date: { year: null, month: 2, day: 1 } }] }],
] as const)('a birthday without a year is read on %s', async (platform, fields) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getAllDetails.mockResolvedValue([{ ...DETAILS, ...fields }]);

  expect(await phoneContacts.listContacts()).toMatchObject([{ birthday: '--02-01' }]);
});

test('a date that expo-contacts rejects loses only that contact’s birthday', async () => {
  const invalidIndex = 1;
  const dates = [{ label: 'birthday', date: { month: 2, day: 1 } }];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Contact.getCount).mockResolvedValue(3);
  getAllDetails.mockImplementation(async (fields, { offset, limit }) => {
    const indexes = range(offset, offset + limit);
    if (!fields.includes('dates')) return indexes.map(() => DETAILS);
    if (indexes.includes(invalidIndex)) throw new Error('Invalid date format');
    return indexes.map(() => ({ ...DETAILS, dates }));
  });

  const contacts = await phoneContacts.listContacts();

  expect(contacts.map(({ birthday }) => birthday)).toEqual(['--02-01', null, '--02-01']);
});

test('a failure that is not caused by a date is passed on', async () => {
  getAllDetails.mockRejectedValue(new Error('Missing permission'));

  await expect(phoneContacts.listContacts()).rejects.toThrow('Missing permission');
});

test('a corrected number keeps its entry and label', async () => {
  mockContact.getDetails.mockResolvedValue({
    ...DETAILS,
    phones: [{ id: '7', label: 'work', number: '202 555 0101' }],
  });

  await phoneContacts.updateContact('1', {
    ...EMPTY_PATCH,
    phones: { added: ['+12025550102'], removed: ['202 555 0101'] },
  });

  expect(mockContact.updatePhone).toHaveBeenCalledWith({
    id: '7',
    label: 'work',
    number: '+12025550102',
  });
});

test('updating a deleted contact does nothing', async () => {
  mockContact.getDetails.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_CONTACT_NOT_FOUND' }),
  );

  await phoneContacts.updateContact('1', { ...EMPTY_PATCH, name: 'Ana Diaz' });

  expect(mockContact.patch).not.toHaveBeenCalled();
});

test('a contact without a name is read under its company', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getAllDetails.mockResolvedValue([{ id: '1', company: 'Juniper', phones: [], emails: [] }]);

  expect(await phoneContacts.listContacts()).toMatchObject([{ name: 'Juniper' }]);
});

test('a new contact gets its birthday on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await phoneContacts.createContact({
    name: 'Ana',
    phones: [],
    emails: [],
    birthday: '1990-02-01',
  });

  expect(mockContact.setBirthday).toHaveBeenCalledWith({ year: 1990, month: 2, day: 1 });
});

test('a changed birthday replaces only the birthday entry on Android', async () => {
  const birthdayEntry = { id: '8', label: 'birthday' };
  jest.replaceProperty(Platform, 'OS', 'android');
  mockContact.getDetails.mockResolvedValue(DETAILS);
  mockContact.getDates.mockResolvedValue([{ id: '7', label: 'anniversary' }, birthdayEntry]);

  await phoneContacts.updateContact('1', { ...EMPTY_PATCH, birthday: '--02-01' });

  expect(mockContact.addDate.mock.calls).toEqual([
    [{ label: 'birthday', date: { month: 2, day: 1 } }],
  ]);
  expect(mockContact.deleteDate.mock.calls).toEqual([[birthdayEntry]]);
});
