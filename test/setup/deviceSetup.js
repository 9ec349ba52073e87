import { removeTemporaryDirectories } from '../temporaryDirectory';

// West of UTC, where a date parsed as UTC falls on the previous day.
const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

jest.mock('expo-file-system', () => require('../mocks/expoFileSystem'));

setTimeZone(DEFAULT_TIME_ZONE);

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

afterAll(removeTemporaryDirectories);
