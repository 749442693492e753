import { Platform } from 'react-native';
import { openCalendarForm } from './calendar';

const mockPhone = { needsAccess: false, wouldAllow: false, timesAsked: 0 };

// As CalendarModule.swift has it: before iOS 17 the form checks for access, and never asks.
jest.mock('expo-calendar/legacy', () => ({
  async requestCalendarPermissionsAsync() {
    mockPhone.timesAsked++;
    mockPhone.needsAccess &&= !mockPhone.wouldAllow;
  },
  async createEventInCalendarAsync() {
    if (mockPhone.needsAccess) throw new Error('CALENDAR permission is required to do this operation');
  },
}));

const cases = {
  ios: [
    { version: '16.7.2', needsAccess: true, wouldAllow: true, timesAsked: 1, opens: true },
    { version: '16.4', needsAccess: true, wouldAllow: false, timesAsked: 1, opens: false },
    { version: '17.0', needsAccess: false, wouldAllow: true, timesAsked: 0, opens: true },
  ],
  android: [{ version: 34, needsAccess: false, wouldAllow: true, timesAsked: 0, opens: true }],
};

test.each(cases[Platform.OS])(
  'on version $version she is asked for her calendar $timesAsked times, and the form opens: $opens',
  async ({ version, needsAccess, wouldAllow, timesAsked, opens }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    Object.assign(mockPhone, { needsAccess, wouldAllow, timesAsked: 0 });
    expect(await openCalendarForm({ title: 'Budgets' })).toBe(opens);
    expect(mockPhone.timesAsked).toBe(timesAsked);
  },
);
