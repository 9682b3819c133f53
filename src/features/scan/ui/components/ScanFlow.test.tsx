import { fireEvent, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';

import { readMealsOnDate } from '@/features/meals/infrastructure/mealQueries';
import type { ApiSchemas } from '@/shared/api/apiClient';
import { createTestScanItem } from '@dev/testing/createTestScanItem';
import { CameraView, setCameraPermission } from '@dev/testing/fakeCamera';
import { createMemoryPhotoStorage } from '@dev/testing/memoryPhotoStorage';
import { advanceTime, fillFields, pressButton, pressControl } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/renderSubscriberApp';
import { createErrorResponse } from '@dev/testing/testAccessServer';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/fakeCamera'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/picked.jpg' }] }),
}));
jest.mock('@/shared/utils/resizePhoto', () => ({
  ...jest.requireActual('@/shared/utils/resizePhoto'),
  resizePhoto: async (uri: string, { maxSide }: { maxSide: number }) => `${uri}?side=${maxSide}`,
}));

const DESCRIPTION_FIELD = 'What did you eat?';
const RESETS_ON = '2027-01-14T12:00:00Z';

type Reply = () => Response | Promise<Response>;

const createScanReply =
  ({ unmatchedText = [] as string[], scansUsed = 1 } = {}): Reply =>
  () =>
    Response.json({
      items: [createTestScanItem()],
      unmatchedText,
      usage: { scansUsed, resetsOn: RESETS_ON },
    } satisfies ApiSchemas['ScanResponse']);

function createDeferredReply() {
  let resolve: (response: Response | Promise<Response>) => void;
  const response = new Promise<Response>((resolveResponse) => (resolve = resolveResponse));
  async function sendReply(): Promise<void> {
    resolve(createScanReply()());
    await advanceTime();
  }
  return { reply: () => response, sendReply };
}

/** Requests get `replies` in order, and then a successful one. */
async function renderTab(
  tab: 'Describe' | 'Photo' | 'Label',
  replies: Reply[] = [],
  options: Parameters<typeof renderSubscriberApp>[0] = {},
) {
  const requests: Request[] = [];
  const app = await renderSubscriberApp({
    ...options,
    handleRequest(request) {
      requests.push(request);
      return (replies.shift() ?? createScanReply())();
    },
  });
  await pressButton('Add lunch');
  await pressControl('tab', `${tab}, AI`);
  const readMeals = () => app.journal.runQuery((db) => readMealsOnDate(db, '2027-01-10'));
  return { ...app, requests, readMeals };
}

async function submitDescription(text = 'two slices of toast'): Promise<void> {
  await fillFields({ [DESCRIPTION_FIELD]: text });
  await pressButton('Estimate');
}

beforeEach(() => setCameraPermission(PermissionStatus.GRANTED));

describe('Describe', () => {
  test('saves the result as an estimate after Review', async () => {
    const { readMeals } = await renderTab('Describe');

    await submitDescription();
    await pressButton('Save lunch');

    expect(await readMeals()).toMatchObject([
      { source: 'describe_ai', items: [{ name: 'Toast', kcal: 160, isEstimate: true }] },
    ]);
  });

  test('shows the unmatched text in Review', async () => {
    await renderTab('Describe', [createScanReply({ unmatchedText: ['doro wat'] })]);

    await submitDescription('toast and doro wat');

    expect(await screen.findByText(/not counted: “doro wat”/)).toBeOnTheScreen();
  });

  test.each([
    ['blank text', '  ', 'Describe your meal first'],
    ['text over the limit', 'a'.repeat(503), '3 characters over the limit of 500'],
  ])('does not send %s', async (_name, text, expectedError) => {
    const { requests } = await renderTab('Describe');

    await submitDescription(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('keeps the text while another tab is selected', async () => {
    await renderTab('Describe');
    await fillFields({ [DESCRIPTION_FIELD]: 'lentil soup' });

    await pressControl('tab', 'Manual');
    await pressControl('tab', 'Describe, AI');

    expect(screen.getByLabelText(DESCRIPTION_FIELD)).toHaveDisplayValue('lentil soup');
  });

  test('deletes the text once the user confirms closing Add Food', async () => {
    await renderTab('Describe');
    await fillFields({ [DESCRIPTION_FIELD]: 'lentil soup' });

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Add lunch');
    await pressControl('tab', 'Describe, AI');

    expect(screen.getByLabelText(DESCRIPTION_FIELD)).toHaveDisplayValue('');
  });

  test('Cancel aborts the request, keeps the text and ignores a late response', async () => {
    const { reply, sendReply } = createDeferredReply();
    const { requests } = await renderTab('Describe', [reply]);
    await submitDescription('toast');

    await pressButton('Cancel');
    await sendReply();

    expect(requests[0]?.signal.aborted).toBe(true);
    expect(screen.getByLabelText(DESCRIPTION_FIELD)).toHaveDisplayValue('toast');
  });

  test('a response after the user has left the tab does not open Review', async () => {
    const { reply, sendReply } = createDeferredReply();
    await renderTab('Describe', [reply]);
    await submitDescription();

    await pressControl('tab', 'Manual');
    await sendReply();

    expect(screen.queryByText('Estimate — check values')).toBeNull();
  });
});

describe('failures', () => {
  test.each<[string, Reply]>([
    ['No food found', () => createErrorResponse(422, 'no_food_found')],
    ['Not available yet', () => createErrorResponse(503, 'model_not_configured')],
    ['AI Scan is unavailable', () => createErrorResponse(503, 'unavailable')],
    ['That took too long', () => createErrorResponse(504, 'timeout')],
    ['Couldn’t connect', () => Promise.reject(new TypeError('Network request failed'))],
  ])('"%s" offers Retry and Manual, and keeps the text', async (title, reply) => {
    await renderTab('Describe', [reply]);

    await submitDescription('toast');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
    await pressButton('Edit description');
    expect(screen.getByLabelText(DESCRIPTION_FIELD)).toHaveDisplayValue('toast');
  });

  test('Retry opens Review when the second request succeeds', async () => {
    await renderTab('Describe', [() => createErrorResponse(504, 'timeout')]);
    await submitDescription();

    await pressButton('Retry');

    expect(await screen.findByText('Estimate — check values')).toBeOnTheScreen();
  });

  test('a quota error shows the reset date', async () => {
    await renderTab('Describe', [() => createErrorResponse(429, 'quota_exceeded', RESETS_ON)]);

    await submitDescription();

    expect(await screen.findByText('Limit reached, resets on 14 January')).toBeOnTheScreen();
  });

  test('shows the description again once refused access is confirmed', async () => {
    const refuseAccess = () => createErrorResponse(403, 'full_access_required');
    const { setOnline } = await renderTab('Describe', [refuseAccess, refuseAccess]);
    await submitDescription('toast');
    await screen.findByText('Full Access has ended');

    await setOnline(false);
    await setOnline(true);

    expect(await screen.findByLabelText(DESCRIPTION_FIELD)).toHaveDisplayValue('toast');
  });

  test('the last scan of the quota opens Review', async () => {
    await renderTab('Describe', [createScanReply({ scansUsed: 30 })]);

    await submitDescription();

    expect(await screen.findByText('Estimate — check values')).toBeOnTheScreen();
  });

  test('keeps the photo while the phone is offline', async () => {
    const { setOnline } = await renderTab('Photo');
    await pressButton('Take photo');

    await setOnline(false);
    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    await setOnline(true);

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });
});

describe('Photo', () => {
  test('takes the photo once a starting camera is ready', async () => {
    await renderTab('Photo');
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockRejectedValueOnce(new Error('camera is not ready'));

    await pressButton('Take photo');
    await advanceTime(500);

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('uploads the resized photo with the note', async () => {
    const { requests } = await renderTab('Photo');
    await pressButton('Take photo');
    await fillFields({ 'Note (optional)': 'ate half' });

    await pressButton('Estimate');

    const body = await requests[0]?.text();
    expect(body).toContain('file:///cache/camera.jpg?side=1280');
    expect(body).toContain('ate half');
  });

  test('saves a small copy of the photo with the meal', async () => {
    const { readMeals, services } = await renderTab('Photo');
    await pressButton('Take photo');

    await pressButton('Estimate');
    await pressButton('Save lunch');

    const [meal] = await readMeals();
    const bytes = await services.photos.readPhoto(meal?.photoUri ?? '');
    expect(Buffer.from(bytes).toString()).toMatch(/side=640$/);
  });

  test('removing the photo in Review saves the meal without it', async () => {
    const { readMeals, services } = await renderTab('Photo');
    await pressButton('Take photo');
    await pressButton('Estimate');

    await pressButton('Remove photo');
    await pressButton('Save lunch');

    expect(await readMeals()).toMatchObject([{ photoUri: null }]);
    expect(await services.photos.listPhotos()).toEqual([]);
  });

  test('opens Review when the photo cannot be stored', async () => {
    const writePhoto = () => Promise.reject(new Error('ENOSPC'));
    await renderTab('Photo', [], {
      services: { photos: { ...createMemoryPhotoStorage(), writePhoto } },
    });
    await pressButton('Take photo');

    await pressButton('Estimate');

    expect(await screen.findByText('Estimate — check values')).toBeOnTheScreen();
    expect(screen.getByText('The photo couldn’t be kept with this meal.')).toBeOnTheScreen();
  });

  test('keeps the camera off while Review covers it', async () => {
    await renderTab('Photo');
    await pressButton('Take photo');

    await pressButton('Estimate');
    await screen.findByText('Estimate — check values');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('accepts a library photo when the camera permission is denied', async () => {
    setCameraPermission(PermissionStatus.DENIED);
    await renderTab('Photo');

    await pressButton('Choose a photo');

    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  });
});

describe('Label', () => {
  test('uploads 2,000 pixels and does not send the product name', async () => {
    const { requests } = await renderTab('Label');
    await pressButton('Take photo');
    await fillFields({ 'Product name (optional)': 'Rye bread' });

    await pressButton('Read label');

    const body = await requests[0]?.text();
    expect(body).toContain('side=2000');
    expect(body).not.toContain('Rye bread');
  });

  test('a label read after "No match" is found by the next scan of that barcode', async () => {
    const scanBarcode = async () => {
      await pressControl('tab', 'Barcode');
      const result = { type: 'ean13', data: '4006381333931' };
      fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', result);
      await advanceTime();
    };
    const { setOnline } = await renderTab('Label', [() => createErrorResponse(404, 'not_found')]);
    await scanBarcode();
    await pressButton('Scan the label');
    await pressButton('Take photo');
    await fillFields({ 'Product name (optional)': 'Rye bread' });
    await pressButton('Read label');
    await pressButton('Save lunch');
    await setOnline(false);

    await pressButton('Add dinner');
    await scanBarcode();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rye bread');
  });

  test('an unreadable label returns to the camera on Retake', async () => {
    await renderTab('Label', [() => createErrorResponse(422, 'label_unreadable')]);
    await pressButton('Take photo');
    await pressButton('Read label');

    await pressButton('Retake photo');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});
