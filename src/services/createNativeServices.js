import { PRODUCT_IDS, SCORECARD_API_KEY, SCORECARD_URL } from '../config';
import { createBilling } from './billing';
import { createCalendar } from './calendar';
import { createClock } from './clock';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { createImageProcessor } from './imageProcessor';
import { createNotifications } from './notifications';
import { createPrinter } from './printer';
import { createScorecardClient } from './scorecardClient';
import { createSharing } from './sharing';
import { createStorageServices } from './storageServices';
import { createSystem } from './system';
import { TimePicker } from './TimePicker';

export function createNativeServices() {
    const clock = createClock();
    return {
        ...createStorageServices(),
        billing: createBilling({ productIds: PRODUCT_IDS, clock }),
        calendar: createCalendar(),
        clock,
        documentPicker: createDocumentPicker(),
        fileStore: createFileStore(),
        haptics: createHaptics(),
        imagePicker: createImagePicker(),
        imageProcessor: createImageProcessor(),
        notifications: createNotifications(),
        printer: createPrinter(),
        scorecardClient: createScorecardClient({
            apiKey: SCORECARD_API_KEY,
            baseUrl: SCORECARD_URL,
        }),
        sharing: createSharing(),
        system: createSystem(),
        TimePicker,
    };
}
