import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver.js';

// react-native-modal logs these two itself in a browser.
const ALLOWED_ERRORS = [
  /BackHandler is not supported on web/,
  /Accessing element\.ref was removed/,
];

/** `app` is an AppDriver. A test fails on a console error or on a request beyond localhost. */
export const test = base.extend({
  /** A pattern for the console errors that a test provokes on purpose. Set it with `test.use`. */
  expectedError: [null, { option: true }],

  async app({ page, expectedError }, provide) {
    const problems = [];
    const isAllowed = (text) =>
      [...ALLOWED_ERRORS, expectedError].some((pattern) => pattern?.test(text));
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !isAllowed(message.text())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(request.url());
    });
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
