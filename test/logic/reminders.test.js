import { updatePreferences } from '../../src/features/records/preferences';
import { planReminders } from '../../src/features/reminders/planReminders';
import { selectPreferences } from '../../src/features/state/selectors';
import { commitChange } from '../../src/features/state/thunks/commitThunks';
import { setRemindersEnabled, syncReminders } from '../../src/features/state/thunks/reminderThunks';
import { listBackups, wipeAllData } from '../../src/features/state/thunks/storageThunks';
import { toLocalTime } from '../../src/shared/dates/localDate';
import reminderCases from '../cases/reminders.json';
import { buildRecords } from '../support/builders';
import { createMemoryDevice, DATA_FILE, launchStore } from '../support/launchStore';

test.each(reminderCases)('planner: $why', ({ zone, reminderTime, now, fireAt, ...plan }) => {
  setTimeZone(zone);
  expect(
    planReminders(plan, reminderTime, Date.parse(now)).map(reminder => reminder.fireAt),
  ).toEqual(fireAt);
});

describe('with reminders on', () => {
  let device;
  let store;
  const listPending = () => [...device.notifier.pending.values()];

  beforeEach(async () => {
    device = await createMemoryDevice(
      buildRecords({ plans: [{}], preferences: { reminderEnabled: true } }),
    );
    store = await launchStore(device);
    await store.dispatch(syncReminders());
  });

  test('eight notifications with the neutral text are pending', () => {
    expect(listPending().map(request => request.text)).toEqual(
      Array(8).fill('Scheduled entry reminder'),
    );
  });

  test('a new time replaces every notification', async () => {
    await store.dispatch(
      commitChange(records => updatePreferences(records, { reminderTime: '20:15' })),
    );
    await store.dispatch(syncReminders());
    expect(listPending().map(request => toLocalTime(request.fireAt))).toEqual(
      Array(8).fill('20:15'),
    );
  });

  test('turning them off cancels every notification', async () => {
    await store.dispatch(setRemindersEnabled(false));
    await store.dispatch(syncReminders());
    expect(listPending()).toEqual([]);
  });

  test('a revoked permission turns them off', async () => {
    device.notifier.permission.isGranted = false;
    await store.dispatch(syncReminders());
    // Listing waits for the queued write.
    await store.dispatch(listBackups());
    expect(selectPreferences(store.getState()).reminderEnabled).toBe(false);
    expect(store.getState().reminders).toMatchObject({ scheduled: [], isPermissionDenied: true });
  });

  test('a scheduling failure is displayed', async () => {
    device.notifier.scheduleNotification = () => Promise.reject(new Error('Scheduler unavailable'));
    await store.dispatch(syncReminders());
    expect(store.getState()).toMatchObject({
      reminders: { hasSchedulingFailed: true },
      toast: { tone: 'error' },
    });
  });

  test('a stalled scheduler does not block a save', async () => {
    device.notifier.getPermission = () => new Promise(() => {});
    store.dispatch(syncReminders());
    expect(
      await store.dispatch(
        commitChange(records => updatePreferences(records, { weightUnit: 'lb' })),
      ),
    ).toBe(true);
  });

  test('a damaged data file leaves the notifications pending', async () => {
    device.files.setContent(DATA_FILE, 'damaged');
    await (await launchStore(device)).dispatch(syncReminders());
    expect(listPending()).toHaveLength(8);
  });

  test('a wipe during scheduling leaves no notification', async () => {
    await Promise.all([
      store.dispatch(syncReminders()),
      store.dispatch(wipeAllData()),
      store.dispatch(syncReminders()),
    ]);
    expect(listPending()).toEqual([]);
  });
});
