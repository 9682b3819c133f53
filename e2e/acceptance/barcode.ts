import { completeOnboarding, getButton, getText, tapButton, tapTab } from '../support/actions';
import { denyCameraPermission, test } from '../support/barcodeCamera';
import { expect } from '../support/test';

export function defineBarcodeChecks(): void {
  test('4. an unknown barcode shows "No match" with label and manual options', async ({
    openCameraPage,
  }) => {
    const page = await openCameraPage('4006381333931');
    await completeOnboarding(page);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Barcode');

    await expect(getText(page, 'No match')).toBeVisible();
    await expect(getText(page, '4006381333931')).toBeVisible();
    await expect(getButton(page, 'Scan the label')).toBeVisible();
    await expect(getButton(page, 'Enter manually')).toBeVisible();
  });

  test('5. a denied camera permission shows an explanation and a settings link', async ({
    page,
  }) => {
    await denyCameraPermission(page);
    await completeOnboarding(page);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Barcode');

    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await expect(getText(page, /^Platenote needs the camera to read barcodes/)).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
  });
}
