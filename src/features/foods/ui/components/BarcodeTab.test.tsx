import { fireEvent, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { openSettings } from 'expo-linking';

import { userProducts } from '@/shared/database/schema';
import { createTestFood } from '@dev/testing/createTestFood';
import { createTestApi, OFFLINE_NETWORK } from '@dev/testing/createTestServices';
import { setCameraPermission } from '@dev/testing/fakeCamera';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/fakeCamera'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const KNOWN_CODE = '7310865001238';
const UNKNOWN_CODE = '4006381333931';

beforeEach(() => setCameraPermission(PermissionStatus.GRANTED));

async function openBarcodeTab(slot = 'lunch'): Promise<void> {
  await pressButton(`Add ${slot}`);
  await pressControl('tab', 'Barcode');
}

async function renderScanner() {
  const requestedKeys: string[] = [];
  const connection = { isOnline: true };
  const api = createTestApi((request) => {
    const key = request.url.split('/').at(-1) ?? '';
    requestedKeys.push(key);
    return key === `0${KNOWN_CODE}`
      ? Response.json(createTestFood({ name: 'Oat drink', barcode: key }))
      : Response.json({ code: 'not_found', message: 'no food' }, { status: 404 });
  });
  const network = { ...OFFLINE_NETWORK, isOnline: () => connection.isOnline };
  const { journal } = await renderApp({ services: { api, network } });
  await openBarcodeTab();
  const readProducts = () => journal.runQuery((database) => database.select().from(userProducts));
  return { requestedKeys, connection, readProducts };
}

async function scanCode(data: string, eventCount = 1): Promise<void> {
  const camera = await screen.findByTestId('camera');
  for (let index = 0; index < eventCount; index++)
    fireEvent(camera, 'barcodeScanned', { type: 'ean13', data });
  await advanceTime();
  await advanceTime();
}

async function enterFood(name: string): Promise<void> {
  await fillFields({ Name: name, Calories: '120' });
  await pressButton('Review');
}

test('thirty scan events for one code make one request and one item in Review', async () => {
  const { requestedKeys } = await renderScanner();

  await scanCode(KNOWN_CODE, 30);

  expect(requestedKeys).toEqual(['07310865001238']);
  expect(screen.getAllByLabelText('Quantity')).toHaveLength(1);
});

test('stops the camera while Review covers it', async () => {
  await renderScanner();

  await scanCode(KNOWN_CODE);

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('does not add a product again that is still in front of the camera', async () => {
  await renderScanner();
  await scanCode(KNOWN_CODE);
  await pressButton('Add another food');

  await scanCode(KNOWN_CODE);

  expect(screen.getByText('Added Oat drink')).toBeOnTheScreen();
  expect(screen.getByText('1 food')).toBeOnTheScreen();
});

test('an unknown code while offline shows a connection message, not "No match"', async () => {
  const { connection } = await renderScanner();
  connection.isOnline = false;

  await scanCode(UNKNOWN_CODE);

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('No match')).toBeNull();
});

test('an unreachable server shows a retry, not "No match"', async () => {
  await renderApp();
  await openBarcodeTab();

  await scanCode(UNKNOWN_CODE);

  expect(screen.getByText('Couldn’t look it up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a 404 from a proxy shows a retry, not "No match"', async () => {
  const api = createTestApi(() => new Response('<html>Not Found</html>', { status: 404 }));
  await renderApp({ services: { api } });
  await openBarcodeTab();

  await scanCode(UNKNOWN_CODE);

  expect(screen.getByText('Couldn’t look it up')).toBeOnTheScreen();
});

test('a product entered after "No match" is found offline on the next scan', async () => {
  const { connection } = await renderScanner();
  await scanCode(UNKNOWN_CODE);
  await pressButton('Enter manually');
  await enterFood('Rye bread');
  await pressButton('Save lunch');
  connection.isOnline = false;
  await openBarcodeTab('dinner');

  await scanCode(UNKNOWN_CODE);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rye bread');
});

test('a catalog product scanned before is found offline', async () => {
  const { connection } = await renderScanner();
  await scanCode(KNOWN_CODE);
  await pressButton('Save lunch');
  connection.isOnline = false;
  await openBarcodeTab('dinner');

  await scanCode(KNOWN_CODE);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat drink');
});

test('a corrected product takes precedence over the server’s', async () => {
  await renderScanner();
  await scanCode(KNOWN_CODE);
  await fillFields({ Calories: '240' });
  await pressButton('Save lunch');
  await openBarcodeTab('dinner');

  await scanCode(KNOWN_CODE);

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('240');
});

test('changing only the amount does not make it the user’s product', async () => {
  const { readProducts } = await renderScanner();
  await scanCode(KNOWN_CODE);
  await fillFields({ Quantity: '2' });

  await pressButton('Save lunch');

  expect(await readProducts()).toEqual([]);
});

test('an unmatched code does not attach to a second manual food', async () => {
  const { readProducts } = await renderScanner();
  await scanCode(UNKNOWN_CODE);
  await pressButton('Enter manually');
  await enterFood('Rye bread');
  await pressButton('Back');

  await enterFood('Butter');
  await pressButton('Save lunch');

  expect(await readProducts()).toMatchObject([
    { barcode: '04006381333931', item: { name: 'Rye bread' } },
  ]);
});

test('an unmatched code is dropped when the user visits Search', async () => {
  const { readProducts } = await renderScanner();
  await scanCode(UNKNOWN_CODE);
  await pressButton('Enter manually');

  await pressControl('tab', 'Search');
  await pressControl('tab', 'Manual');
  await enterFood('Butter');
  await pressButton('Save lunch');

  expect(await readProducts()).toEqual([]);
});

test('"Scan the label" opens the Paywall over the Label tab for a free user', async () => {
  await renderScanner();
  await scanCode(UNKNOWN_CODE);

  await pressButton('Scan the label');

  expect(screen.getByRole('heading', { name: 'Full Access' })).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('tab', { name: 'Label, AI' })).toBeSelected();
});

test('turns the torch on', async () => {
  await renderScanner();

  await pressButton('Torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('a typed code of the wrong length shows an error', async () => {
  await renderScanner();
  await pressButton('Type a code');
  await fillFields({ 'Barcode number': '12345' });

  await pressButton('Look up');

  expect(screen.getByText('A barcode has 8, 12, 13 or 14 digits')).toBeOnTheScreen();
});

test('starts the camera after the user allows it', async () => {
  setCameraPermission(PermissionStatus.UNDETERMINED, PermissionStatus.GRANTED);

  await renderScanner();

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('links to the system settings when the permission is denied', async () => {
  setCameraPermission(PermissionStatus.DENIED);
  await renderScanner();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
