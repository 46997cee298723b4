import { reloadAppAsync } from 'expo';
import { comeToForeground } from '@/testing/foreground';
import { restartOnZoneChange } from './time-zone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function travelTo(timeZone) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
}

test('the app restarts on coming to the foreground in another zone, and only then', async () => {
  travelTo('Europe/London');
  restartOnZoneChange();
  await comeToForeground();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  travelTo('Asia/Tokyo');
  await comeToForeground();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
