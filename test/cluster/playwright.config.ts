import { defineConfig } from '@playwright/test';
import browser from '../browser/playwright.config';

export default defineConfig(browser, { timeout: 360_000, workers: 1 });
