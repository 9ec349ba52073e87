import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';

import App from '../App';

async function createDevServices() {
    if (Platform.OS === 'web')
        return require('./browser/createBrowserServices').createBrowserServices();
    return require('./createPhoneServices').createPhoneServices();
}

const servicesPromise = createDevServices();

registerRootComponent(function DevApp() {
    return <App services={use(servicesPromise)} />;
});
