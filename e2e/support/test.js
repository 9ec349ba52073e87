const { test: baseTest, expect } = require('@playwright/test');

const { createApp } = require('./app');

/** Adds the `app` fixture, which fails a test on any console error or request to another host. */
const test = baseTest.extend({
    async app({ page, context, baseURL }, provide) {
        const problems = [];
        page.on('pageerror', error => problems.push(error.stack));
        page.on('console', message => message.type() === 'error' && problems.push(message.text()));
        context.on('request', request => {
            const url = request.url();
            if (/^(http|ws)/.test(url) && !url.startsWith(`${baseURL}/`))
                problems.push(`request to ${url}`);
        });

        await provide(createApp(page));

        expect(problems).toEqual([]);
    },
});

module.exports = { test, expect };
