/** Every screen, sheet and state. Screenshots and the accessibility test both play these scenes. */
const { PHOTO_PATH } = require('./support/app');

const TEXT_FILE = {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
};

function showSearchState(mode, expectedText) {
    return async (app, capture) => {
        await app.open(`scorecard=${mode}`);
        await app.press('Add College');
        await app.fill('Search colleges', 'state univ');
        await app.expectText(expectedText);
        await capture('search');
    };
}

function showPaywallState(mode, expectedText, shouldSubscribe) {
    return async (app, capture) => {
        await app.open(`seed=sample&billing=${mode}`);
        await app.press('Add College');
        if (shouldSubscribe) await app.press('Subscribe');
        await app.scrollTo(app.getText(expectedText));
        await capture('state');
    };
}

function showComparison(query) {
    return async (app, capture) => {
        await app.open(query);
        await app.openTab('Compare');
        await app.expectText('Overall');
        await capture('radar');
        await app.scrollTo(app.getText('Overall'));
        await capture('table');
        await app.scrollTo(app.getText(/Rate one more|First Impression/));
        await capture('insights');
    };
}

const SCENES = {
    async empty(app, capture) {
        await app.open('premium=1');
        await app.expectText('No visits yet');
        await capture('journal');
        for (const tab of ['Compare', 'Plan', 'Wishlist', 'Settings']) {
            await app.openTab(tab);
            await capture(tab.toLowerCase());
        }
        await app.press('Export PDF');
        await capture('pdf');
    },

    async search(app, capture) {
        await app.open();
        await app.press('Add College');
        await capture('idle');
        await app.fill('Search colleges', 'state univ');
        await app.expectText('College Scorecard');
        await capture('results');
        await app.press('Add manually');
        await app.fill('State', 'Ohio');
        await app.press('Save');
        await capture('manual-invalid');
        await app.press('Back');
        await capture('discard');
        await app.pressInSheet('Keep editing');
        await app.fill('State', 'oh');
        await app.press('Save');
        await app.expectText('First Impression');
        await capture('new-visit');
    },
    searchEmpty: showSearchState('empty', 'No matches'),
    searchError: showSearchState('error', 'Search unavailable'),
    searchSlow: showSearchState('slow', 'Add manually'),

    async visit(app, capture) {
        await app.open('seed=sample&camera=denied');
        await app.expectText('Kenyon College');
        await capture('journal');
        await app.press(/^Kenyon College/);
        await app.expectText('First Impression');
        await capture('top');
        await app.press(/^Visited/);
        await capture('date');
        await app.pressInSheet('Cancel');
        await app.press('More options');
        await capture('menu');
        await app.pressInSheet('Delete College');
        await capture('delete');
        await app.pressInSheet('Cancel');
        await app.scrollTo(app.getText('Who teaches'));
        await app.press('Jump to Dining, rated');
        await capture('scrolled');
        await app.press('Add photo to Dining');
        await capture('photo-source');
        await app.pressInSheet('Take photo');
        await capture('camera-denied');
        await app.pressInSheet('Not now');
        await app.scrollTo(app.getText('That’s the tour'));
        await capture('end');
        await app.fill('Final Verdict note', 'So much to say. '.repeat(625));
        await app.scrollTo(app.getText('This note is full'));
        await capture('note-full');
        await app.press('More options');
        await app.pressInSheet('Edit details');
        await capture('edit');
    },

    async photos(app, capture) {
        await app.open('seed=sample');
        await app.press(/^Kenyon College/);
        await app.press('Dining photo 2');
        await capture('viewer');
        await app.press('Delete photo');
        await capture('delete');
        await app.pressInSheet('Cancel');
        await app.press('Back');
        await app.addPhotos('Dining', [TEXT_FILE]);
        await app.expectText('Couldn’t add 1 photo');
        await capture('unreadable');
        await app.addPhotos('Dining', Array(6).fill(PHOTO_PATH));
        await app.expectText('This college has all 10 photos');
        await capture('limit');
    },

    async missingPhoto(app, capture) {
        await app.open('seed=edge');
        await app.press(/^The Northwestern/);
        await app.scrollTo(app.getText('Missing'));
        await capture('strip');
        await app.press('Dining photo 1');
        await app.expectText('file is missing');
        await capture('viewer');
    },

    async saveFailure(app, capture) {
        await app.open('seed=sample&storage=full');
        await app.press(/^Kenyon College/);
        await app.fill('The Tour note', 'Our guide skipped the dorms.');
        await app.expectText('Your note is still here');
        await capture('error');
        await app.press('Back');
        await capture('leave');
    },

    async newerDatabase(app, capture) {
        await app.open('storage=newer');
        await app.expectText('Couldn’t open your journal');
        await capture('error');
    },

    compareOne: showComparison('seed=sample&count=1'),
    compareTwo: showComparison('seed=sample&count=2'),
    compareThree: showComparison('seed=sample'),
    compareEqual: showComparison('seed=edge'),

    async compareMany(app, capture) {
        await app.open('seed=large&count=40');
        await app.openTab('Compare');
        await app.press('Stanford University', 'checkbox');
        await capture('refused');
        await app.press('Choose from all colleges');
        await capture('list');
    },

    async plan(app, capture) {
        await app.open('seed=sample&premium=1&notifications=denied');
        await app.openTab('Plan');
        await app.expectText('Reminders are off');
        await capture('calendar');
        await app.press(/, today/);
        await capture('day');
        await app.press('Show all');
        await app.scrollTo(app.getText('Brown University'));
        await capture('list');
        await app.press('More options for Brown University');
        await capture('menu');
        await app.pressInSheet('Edit');
        await capture('edit');
        await app.press(/^Start time/);
        await capture('time');
        await app.pressInSheet('Cancel');
        await app.press('Back');
        await app.press('Add Plan');
        await app.press('Save');
        await capture('form-invalid');
    },

    async wishlist(app, capture) {
        await app.open('seed=sample');
        await app.openTab('Wishlist');
        await app.expectText('Rice University');
        await capture('list');
        await app.press('Add to Wishlist');
        await app.selectSearchResult('Kenyon');
        await capture('duplicate');
        await app.pressInSheet('Cancel');
        await app.press('Back');
        await app.press('Remove Rice University');
        await capture('undo');
    },

    async longName(app, capture) {
        await app.open('seed=edge');
        await app.expectText('Polytechnic');
        await capture('journal');
        await app.press(/^The Northwestern/);
        await capture('visit');
        await app.press('Back');
        await app.openTab('Wishlist');
        await capture('wishlist');
        await app.openTab('Plan');
        await app.scrollTo(app.getText('Start journal').last());
        await capture('plan');
    },

    async paywall(app, capture) {
        await app.open('seed=sample');
        await app.press('Add College');
        await app.expectText('$14.99 / year');
        await capture('offer');
        await app.press('Restore purchases');
        await app.expectText('Nothing to restore');
        await capture('nothing-to-restore');
        await app.press('Subscribe');
        await app.expectText('Welcome to Premium');
        await capture('resumed');
        await app.press('Back');
        await app.openTab('Settings');
        await app.press(/^Premium/);
        await capture('premium');
    },
    paywallLoading: showPaywallState('slow', 'Loading prices'),
    paywallUnavailable: showPaywallState('unavailable', 'Store unavailable'),
    paywallPurchasing: showPaywallState('purchasing', 'Purchasing…', true),
    paywallPending: showPaywallState('pending', 'Waiting for approval', true),
    paywallCancelled: showPaywallState('cancel', 'Purchase cancelled', true),
    paywallFailed: showPaywallState('refuse', 'didn’t go through', true),

    async settings(app, capture) {
        await app.open('seed=sample');
        await app.openTab('Settings');
        await capture('top');
        await app.press(/^Appearance/);
        await capture('appearance');
        await app.pressInSheet('Cancel');
        await app.scrollTo(app.getText('Quadnotes 1.'));
        await capture('bottom');
        await app.press('Privacy');
        await capture('privacy');
    },

    async data(app, capture) {
        await app.open('seed=sample&premium=1');
        await app.openTab('Settings');
        const backup = await app.download('Export My Data');
        await app.chooseFiles('Import backup', await backup.path());
        await app.expectText('Replace your journal?');
        await capture('replace');
        await app.pressInSheet('Cancel');
        await app.chooseFiles('Import backup', TEXT_FILE);
        await app.expectText('Not a valid backup');
        await capture('invalid');
        await app.pressInSheet('Close');
        await app.press('Delete all data');
        await capture('delete');
        await app.pressInSheet('Cancel');
        await app.press('Export PDF');
        await capture('pdf');
    },

    async exportProgress(app, capture) {
        await app.open('seed=large&count=100');
        await app.openTab('Settings');
        await app.press('Export My Data');
        await app.expectText(/^[1-9]\d?%$/);
        await capture('sheet');
    },
};

module.exports = { SCENES };
