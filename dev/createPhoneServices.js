import { createNativeServices } from '../src/services/createNativeServices';
import { createRemoteServices } from './remoteServices';

/** The real device services, with only the store and Scorecard faked. */
export async function createPhoneServices() {
    const services = createNativeServices();
    return { ...services, ...(await createRemoteServices(services)) };
}
