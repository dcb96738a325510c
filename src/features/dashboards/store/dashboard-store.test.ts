import {
  addDashboard,
  createLightIds,
  getCardEntityIds,
  getDashboardTitles,
} from '../../../../test/support/dashboards';
import { startFakeHub, startPhone, type TestPhone } from '../../../../test/support/test-phone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhone(await startFakeHub());
});

test('keeps a dashboard of 500 cards when the process dies', () => {
  addDashboard(phone, 'Lamps', createLightIds(500));

  phone.killProcess();
  phone.startProcess({ isForeground: false });

  expect(getCardEntityIds(phone)).toEqual([createLightIds(500)]);
});

test('refuses 501 cards and stores nothing', () => {
  const cards = createLightIds(501).map((entityId) => ({ entityId, kind: 'toggle' as const }));

  const result = phone.runtime.dashboards.create(phone.serverId, 'Lamps', [{ title: '', cards }]);

  expect(result).toEqual({ type: 'tooManyCards', cardCount: 501 });
  expect(getDashboardTitles(phone)).toEqual([]);
});

test('lists dashboards in the chosen order', () => {
  const first = addDashboard(phone, 'First');
  const second = addDashboard(phone, 'Second');

  phone.runtime.dashboards.reorder([second.id, first.id]);

  expect(getDashboardTitles(phone)).toEqual(['Second', 'First']);
});

test('selects the generated dashboard when the selected one is deleted', () => {
  const { id } = addDashboard(phone, 'Lamps');
  phone.runtime.preferences.update({ selectedDashboardId: id });

  phone.runtime.dashboards.remove(id);

  expect(phone.runtime.preferences.get().selectedDashboardId).toBeNull();
});

test('keeps the identity of the sections while another dashboard changes', () => {
  const sections = phone.runtime.dashboards.observeSections(addDashboard(phone, 'Lamps', ['light.a']).id);
  const previousSections = sections.get();

  addDashboard(phone, 'Other', ['light.b']);

  expect(sections.get()).toBe(previousSections);
});

test('imports the records that it exported', () => {
  const { dashboards } = phone.runtime;
  const dashboard = addDashboard(phone, 'Lamps', ['light.a', 'light.b']);
  const { cards } = dashboards.exportRecords();
  dashboards.remove(dashboard.id);

  dashboards.importRecords(dashboard, cards);

  expect(getCardEntityIds(phone)).toEqual([['light.a', 'light.b']]);
});
