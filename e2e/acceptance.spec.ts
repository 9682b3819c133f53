import { defineBackupChecks } from './acceptance/backup';
import { defineBarcodeChecks } from './acceptance/barcode';
import { defineFastingChecks } from './acceptance/fasting';
import { defineLoggingChecks } from './acceptance/logging';
import { defineProgressChecks } from './acceptance/progress';
import { defineScanChecks } from './acceptance/scan';
import { defineSubscriptionChecks } from './acceptance/subscription';

defineLoggingChecks();
defineBarcodeChecks();
defineSubscriptionChecks();
defineScanChecks();
defineFastingChecks();
defineBackupChecks();
defineProgressChecks();
