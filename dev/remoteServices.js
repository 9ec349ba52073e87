import { getEntitlement } from '../src/actions/premium';
import { SCORECARD_API_KEY, SCORECARD_URL } from '../src/config';
import { createScorecardClient } from '../src/services/scorecardClient';
import { createFakeBilling } from '../test/fakes/fakeBilling';
import { createFakeScorecardClient } from './fakeScorecardClient';

/** Creates `billing` and `scorecardClient`. The options are the preview's URL parameters. */
export async function createRemoteServices(
    services,
    { billing: billingMode, premium, scorecard } = {},
) {
    const billing = createFakeBilling({ clock: services.clock, mode: billingMode });
    // Like a real store, the fake remembers a subscription across launches.
    const { isActive } = await getEntitlement(services);
    if (premium ? premium === '1' : isActive) billing.grantSubscription();

    const shouldUseRealClient = process.env.EXPO_PUBLIC_SCORECARD_API_KEY && !scorecard;
    return {
        billing,
        scorecardClient: shouldUseRealClient
            ? createScorecardClient({ apiKey: SCORECARD_API_KEY, baseUrl: SCORECARD_URL })
            : createFakeScorecardClient(scorecard),
    };
}
