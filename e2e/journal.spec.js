const { expect, test } = require('./support/test');

/** Resolves to the pixel size of the image inside locator, once it has loaded. */
function getImageSize(locator) {
    return locator.locator('img').evaluate(async image => {
        await image.decode();
        return [image.naturalWidth, image.naturalHeight];
    });
}

async function dragHorizontally(page, fromX, toX) {
    await page.mouse.move(fromX, 420);
    await page.mouse.down();
    await page.mouse.move(toX, 420, { steps: 12 });
    await page.mouse.up();
}

test('a rating, a note and a photo are all there after a reload', async ({ app, page }) => {
    await app.open();
    await app.press('Add College');
    await app.selectSearchResult('kenyon', 'Kenyon College');
    await app.press('Dining: 4 stars', 'radio');
    await app.fill('Dining note', 'Good pasta bar');
    await app.addPhotos('Dining');
    await expect(app.getByRole('button', 'Dining photo 1')).toBeVisible();

    await page.reload();
    await app.press(/^Kenyon College.*Overall score 4\.0/);

    await expect(app.getByRole('textbox', 'Dining note')).toHaveValue('Good pasta bar');
    expect(await getImageSize(app.getByRole('button', 'Dining photo 1'))).toEqual([320, 240]);
});

test('a jump chip brings its card under the bar, also after an earlier card grew', async ({
    app,
}) => {
    await app.open('seed=sample');
    await app.press(/^Kenyon College/);
    await app.fill('The Tour note', 'line\n'.repeat(30));
    await app.scrollTo(app.getText('Who teaches'));

    await app.press('Jump to Cost & Value, rated');
    await app.waitForStableLayout();

    const chip = await app.getByRole('button', 'Jump to Cost & Value, rated').boundingBox();
    const heading = await app.getByRole('heading', 'Cost & Value').boundingBox();
    expect(heading.y - (chip.y + chip.height)).toBeCloseTo(32, -1);
});

test.describe('the photo viewer', () => {
    test.beforeEach(async ({ app }) => {
        await app.open('seed=sample');
        await app.press(/^Kenyon College/);
        await app.press('First Impression photo 2');
        await app.expectText('2 of 5');
    });

    test('swipes to the next prompt’s photo', async ({ app, page }) => {
        await dragHorizontally(page, 330, 60);

        await app.expectText('3 of 5');
        await expect(app.getByRole('heading', 'Dining')).toBeVisible();
    });

    test('zooms on a double tap', async ({ app, page }) => {
        await page.mouse.dblclick(195, 420, { delay: 40 });
        await app.waitForStableLayout();

        expect(
            (await app.getByRole('img', 'First Impression photo').boundingBox()).width,
        ).toBeCloseTo(390 * 2.5);
    });

    test('zooms on a pinch', async ({ app, page }) => {
        const session = await page.context().newCDPSession(page);
        const getTouchPoints = distance =>
            [-1, 1].map((side, id) => ({ id, x: 195 + side * distance, y: 420 }));

        await session.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: getTouchPoints(30),
        });
        for (let distance = 35; distance <= 130; distance += 5) {
            await session.send('Input.dispatchTouchEvent', {
                type: 'touchMove',
                touchPoints: getTouchPoints(distance),
            });
        }
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await app.waitForStableLayout();

        expect(
            (await app.getByRole('img', 'First Impression photo').boundingBox()).width,
        ).toBeGreaterThan(390 * 2);
    });
});
