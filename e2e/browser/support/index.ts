export { expect } from '@playwright/test';
export * from './actions';
export * from './fixtures';
export * from './inspection';
export * from './session';
