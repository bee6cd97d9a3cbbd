import {
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  signIn,
  test,
  waitForOfflineSupport,
} from './support';

const TAB_NAMES = {
  student: ['Home', 'Tests', 'Practice', 'Study', 'Progress'],
  teacher: ['Tests', 'Questions', 'Formulas'],
  admin: ['People', 'Nationwide', 'Questions', 'Material', 'Requests'],
};

for (const role of ['student', 'teacher', 'admin'] as const) {
  test(`the ${role} role gets its own tabs`, async ({ page, college }) => {
    await page.goto('/app/');
    await signIn(page, college[role]);

    const tabs = page.getByRole('navigation').getByRole('tab');
    expect(await tabs.evaluateAll(elements => elements.map(tab => tab.ariaLabel))).toEqual(
      TAB_NAMES[role],
    );
  });
}

test("the browser's Back button returns to the previous screen", async ({ page, college }) => {
  await openApp(page, college.student);
  await openTab(page, 'Study');
  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page).toHaveURL(/screen=Menu/);
  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Study', selected: true })).toBeVisible();
});

test('a truncated link opens the first tab', async ({ page, college }) => {
  await openApp(page, college.teacher);
  await page.goto('/app/?screen=TestResults&params=%7B%22testId');

  await expect(page.getByRole('tab', { name: 'Tests', selected: true })).toBeVisible();
});

test('appearance and language survive a restart', async ({ page, college }) => {
  await openApp(page, college.teacher);
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expectAccessible(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'मेन्यू' })).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('a long list loads further pages as it scrolls', async ({ page, college }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Zoya ${100 + index}`);
  await Promise.all(names.map(name => college.addStudent({ name })));
  await openApp(page, college.admin);
  await page.mouse.move(180, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('Zoya 159').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('Help opens before sign-in', async ({ page }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: 'I forgot my password' }).click();

  await expect(getVisibleText(page, 'Ask your college office to reset it')).toBeVisible();
  await expectAccessible(page);
});

test('Privacy opens before sign-in', async ({ page }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Privacy' }).click();

  await expect(getVisibleText(page, 'Firebase Crashlytics')).toBeVisible();
  await expectAccessible(page);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens offline as the stored user', async ({ page, context, college }) => {
    await page.goto('/app/');
    await signIn(page, college.student);
    await waitForOfflineSupport(page);
    await context.setOffline(true);
    await page.reload();

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(getVisibleText(page, 'You are offline', { exact: true })).toBeVisible();
  });
});
