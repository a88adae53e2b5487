import { expect, inspect, PHONE, test } from './support/fixtures';
import { card, fill, press, shown, textbox } from './support/steps';

const FIELD = 'Coordinates or maps link';

test('a photographer pins a job, and the map asks no other server for anything', async ({
  open,
  studio,
  server,
}) => {
  const { id } = await studio.book();
  const page = await open(studio.photographer, `/app/jobs/${id}`, {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 47.63, longitude: -122.35 },
  });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const town = (name: string) => page.frameLocator('iframe').getByText(name, { exact: true });

  await press(page, 'Set pin');
  await fill(page, { [FIELD]: 'https://maps.app.goo.gl/x7Qm3kP9' });
  await press(page, 'Save pin');
  await expect(shown(page, /That link holds no coordinates/)).toBeVisible();
  await fill(page, { [FIELD]: 'https://www.google.com/maps/@30.2558,-97.7644,17z' });
  await press(page, 'Save pin');
  await expect(town('Austin')).toBeVisible();

  await page.context().setOffline(true);
  for (let step = 0; step < 2; step++) await press(page, 'Zoom out');
  await expect(town('Killeen')).toBeVisible();
  await press(page, 'Zoom out');
  await expect(shown(page, /will load when you are connected/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(town('Houston')).toBeVisible();

  await press(page, 'Change pin');
  await press(page, 'Use my location');
  await expect(textbox(page, FIELD)).toHaveValue('47.63, -122.35');
  await press(page, 'Save pin');
  await expect(town('Seattle')).toBeVisible();
  await card(page, 'Map').scrollIntoViewIfNeeded();
  await inspect(page, 'map');
  expect([...origins]).toEqual([server.origin]);
});
