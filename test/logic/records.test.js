import fc from 'fast-check';
import { deleteBodyDay, saveBodyDay } from '../../src/features/records/bodyDays';
import { deleteDose, saveDose } from '../../src/features/records/doses';
import { addPlan, deletePlan, setActivePlan } from '../../src/features/records/plans';
import { buildTimeline } from '../../src/features/records/timeline';
import { validateRecords } from '../../src/features/records/validateRecords';
import { addDays, toTimestamp } from '../../src/shared/dates/localDate';
import {
  buildBodyInput,
  buildDoseInput,
  buildPlanInput,
  buildRecords,
  DAY_MS,
  NOW,
  TIME_ZONES,
  TODAY,
} from '../support/builders';

test('saving a plan archives the previous one', () => {
  expect(buildRecords({ plans: [{}, {}] }).plans.map(plan => plan.status)).toEqual([
    'archived',
    'active',
  ]);
});

test('deleting a plan keeps its doses and clears their planId', () => {
  const records = buildRecords({ plans: [{}], doses: [{ planId: 'plan-0' }] });
  expect(deletePlan(records, 'plan-0', NOW).doses).toEqual([{ ...records.doses[0], planId: null }]);
});

test('editing a dose keeps createdAt and advances updatedAt', () => {
  const { doses } = saveDose(
    buildRecords({ doses: [{}] }),
    buildDoseInput({ amountMg: 5 }),
    NOW + DAY_MS,
  );
  expect(doses).toMatchObject([
    { createdAt: toTimestamp(NOW), updatedAt: toTimestamp(NOW + DAY_MS) },
  ]);
});

test('saving an emptied body day deletes it', () => {
  const records = buildRecords({ bodyDays: [{ weightKg: 88, symptoms: { Tired: 1 } }] });
  expect(saveBodyDay(records, buildBodyInput({}), NOW)).toMatchObject({
    bodyDays: [],
    symptoms: [],
  });
});

test('a symptom name takes its last typed spelling on every day', () => {
  const { symptoms } = buildRecords({
    bodyDays: [
      { symptoms: { 'tired  LEGS': 1 } },
      { date: '2027-01-01', symptoms: { 'Tired legs': 2 } },
    ],
  });
  expect(symptoms.map(symptom => symptom.name)).toEqual(['Tired legs', 'Tired legs']);
});

describe.each(TIME_ZONES)('after any sequence of actions in %s', zone => {
  const idArbitrary = fc.constantFrom('0', '1', '2', '3', '4', '5');
  const doseArbitrary = fc.record({
    id: idArbitrary,
    planId: fc.option(idArbitrary),
    takenAt: fc.nat(6 * DAY_MS).map(ageMs => toTimestamp(NOW - ageMs)),
    route: fc.constantFrom('injection', 'oral'),
    site: fc.constantFrom(null, 'thigh_l'),
  });
  const bodyDayArbitrary = fc.record({
    id: idArbitrary,
    date: fc.nat(6).map(ageDays => addDays(TODAY, -ageDays)),
    weightKg: fc.constantFrom(null, 88),
    symptoms: fc.constantFrom({}, { Tired: 1 }, { tired: 2, Nausea: 5 }),
  });
  const actionArbitrary = fc.oneof(
    fc.constant((records, index) => addPlan(records, buildPlanInput({ id: String(index) }), NOW)),
    fc.option(idArbitrary).map(id => records => setActivePlan(records, id, NOW)),
    idArbitrary.map(id => records => deletePlan(records, id, NOW)),
    doseArbitrary.map(dose => records => saveDose(records, buildDoseInput(dose), NOW)),
    idArbitrary.map(id => records => deleteDose(records, id)),
    bodyDayArbitrary.map(bodyDay => records => saveBodyDay(records, buildBodyInput(bodyDay), NOW)),
    idArbitrary.map(id => records => deleteBodyDay(records, id)),
  );

  /** As in the commit path, an action that is rejected changes nothing. */
  function applyAction(records, action, index) {
    try {
      return action(records, index);
    } catch (error) {
      expect(error.message).toMatch(/^(No plan exists|A body day already exists)/);
      return records;
    }
  }

  function assertProperty(assertRecords) {
    setTimeZone(zone);
    fc.assert(
      fc.property(fc.array(actionArbitrary, { maxLength: 40, size: 'max' }), actions => {
        assertRecords(actions.reduce(applyAction, buildRecords()));
      }),
    );
  }

  test('at most one plan is active', () => {
    assertProperty(({ plans }) =>
      expect(plans.filter(plan => plan.status === 'active').length).toBeLessThanOrEqual(1),
    );
  });

  test('a date has at most one body day', () => {
    assertProperty(({ bodyDays }) =>
      expect(new Set(bodyDays.map(day => day.date)).size).toBe(bodyDays.length),
    );
  });

  test('no body day is empty', () => {
    assertProperty(({ bodyDays, symptoms }) => {
      const isEmpty = day =>
        day.weightKg === null && !symptoms.some(symptom => symptom.bodyDayId === day.id);
      expect(bodyDays.filter(isEmpty)).toEqual([]);
    });
  });

  test('no oral dose has a site', () => {
    assertProperty(({ doses }) =>
      expect(doses.filter(dose => dose.route === 'oral' && dose.site)).toEqual([]),
    );
  });

  test('no id dangles', () => {
    assertProperty(({ plans, doses, bodyDays, symptoms }) => {
      expect([null, ...plans.map(plan => plan.id)]).toEqual(
        expect.arrayContaining(doses.map(dose => dose.planId)),
      );
      expect(bodyDays.map(day => day.id)).toEqual(
        expect.arrayContaining(symptoms.map(symptom => symptom.bodyDayId)),
      );
    });
  });

  test('the file check accepts the records unchanged', () => {
    assertProperty(records => expect(validateRecords(records)).toEqual(records));
  });

  test('the timeline holds every record once, on ascending dates', () => {
    assertProperty(records => {
      const timeline = buildTimeline(records);
      const dates = timeline.map(day => day.date);
      expect(dates).toEqual([...new Set(dates)].sort());
      expect(timeline.flatMap(day => day.doses)).toEqual(records.doses);
      expect(timeline.flatMap(day => day.bodyDay ?? [])).toEqual(records.bodyDays);
    });
  });
});
