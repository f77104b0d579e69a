import { closeAllPhones, closeBrowser } from './browser';

jest.setTimeout(300_000);

afterEach(closeAllPhones);
afterAll(closeBrowser);
