import { readFileSync } from 'node:fs';

/** Goes through every screen and sheet in one language, calling `visit` with the name of each. */
export async function tour(phone, language, visit) {
  const { page } = phone;
  const words = JSON.parse(readFileSync(`mobile/src/i18n/catalogues/${language}.json`, 'utf8'));
  const tap = (name) => phone.press(page.getByRole('button', { name }).last());
  const [back, close] = [() => phone.tap(words.common.back), () => phone.tap(words.common.close)];
  async function stop(name, arrive, leave) {
    await arrive?.();
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    await page.waitForTimeout(500);
    await visit(name);
    await leave?.();
  }

  await phone.launch();
  await stop('welcome', () => phone.button(words.welcome.signIn).waitFor());
  await stop('privacy', () => tap(words.privacy.title), back);
  await stop('first-child', () => phone.signIn().then(() => phone.button(words.common.save).waitFor()));
  await stop('join', () => tap(words.family.join), close);
  await phone.dev('Revoke the sign-in');
  await stop('signed-out');
  await phone.signIn('Sample family');
  await stop('today', () => phone.tickCard(0).then(() => phone.tickCard(1)));
  await stop('activity', () => phone.openCard(2));
  await stop('rating', () => tap(words.activity.markDone), back);
  await stop('library', () => phone.tab(words.tabs.library));
  await stop('filters', () => phone.tap(words.library.filters), close);
  await phone.press(phone.checkbox(words.area.thinking));
  await stop(
    'locked',
    () => phone.press(page.getByRole('button', { name: words.common.locked }).first()),
    back,
  );
  await stop('stages', () => phone.tab(words.tabs.stages).then(() => page.getByRole('figure').waitFor()));
  await stop('skill', () => tap(words.stages.toNotice), back);
  await stop('calendar', () => phone.tab(words.tabs.calendar));
  await phone.tab(words.tabs.settings);
  await stop('settings', () => phone.press(page.getByRole('switch')).then(() => phone.tap('Allow')));
  await stop('language', () => tap(words.languageName), close);
  await stop('invite', () => tap(words.family.invite), close);
  await stop('sign-out', () => tap('@example.com'), close);
  await stop('delete', () => tap(words.settings.delete), close);
  await stop('about', () => tap(words.about.title), back);
  await stop('edit-child', () => tap(/^Mia/), back);
  await stop('paywall', () => tap(words.child.addTitle));
  await phone.tap(words.paywall.buy);
  await phone.tap('Succeed');
  await tap(words.child.addTitle);
  await phone.fill(page.getByRole('textbox').first(), 'Leo');
  await stop('add-child', () => phone.fill(page.getByLabel(words.child.birthDate), '2025-01-01'));
  await stop('premium', () => phone.tap(words.common.save).then(() => phone.cards.first().waitFor()));
  await stop('switcher', () => tap(words.child.switch), close);
  await phone.dev('Turn airplane mode on');
  await phone.dev('Go to tomorrow');
  await stop('offline', () => phone.text(words.today.connect).waitFor());
  await phone.dev('Turn airplane mode off');
  await phone.cards.nth(4).waitFor();
  await phone.dev('Expire the subscription');
  await stop('lapse', () => phone.heading(words.lapse.title).waitFor());
}
