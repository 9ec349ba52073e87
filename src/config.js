/** Values that the owner supplies before a release; see docs/release.md. */

/** Auto-renewing subscription ids, identical in both stores, in display order. */
export const PRODUCT_IDS = ['quadnotes.premium.yearly', 'quadnotes.premium.monthly'];

export const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null;

export const TERMS_URL =
    process.env.EXPO_PUBLIC_TERMS_URL ||
    'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export const SCORECARD_URL = 'https://api.data.gov/ed/collegescorecard/v1/schools';

export const SCORECARD_API_KEY = process.env.EXPO_PUBLIC_SCORECARD_API_KEY || 'DEMO_KEY';
