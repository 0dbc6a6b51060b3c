import { Linking, Platform } from 'react-native';
import { formatAgo } from '@/i18n/format';
import { BUNDLE_ID } from '../../server/src/testing/appStore';
import { aReader } from './premium/sellingSchool';
import { appleAccount, charge } from './premium/storeKit';
import { openApp, press, restartApp, screen, waitFor } from './support/app';

if (Platform.OS === 'ios') {
  test("a purchase at the store's price is verified and finished, and leads back to the translation", async () => {
    const reader = await aReader('es');
    const thread = `/messages/${reader.threadId}`;
    await openApp(thread, reader.login);
    await press('button', 'Ver traducción');
    for (const price of [/^4,99 € al mes/, /^39,99 € al año/]) await screen.findByText(price);
    await press('radio', /59,99 € al año/);
    await press('button', 'Suscribirse');

    await waitFor(() => expect(screen).toHavePathname(thread));
    await screen.findByText('Excursión el viernes.');
    expect(await reader.plan()).toBe('family_annual');
    expect([appleAccount.purchases.length, appleAccount.unfinished.size]).toEqual([1, 0]);
  });

  test('a cancelled purchase changes nothing, and is no error', async () => {
    const reader = await aReader('en');
    let cancel: () => void;
    appleAccount.cancels = new Promise((resolve) => {
      cancel = resolve;
    });
    await openApp('/premium', reader.login);
    await press('button', 'Subscribe');
    const restore = () => screen.getByRole('button', { name: 'Restore purchases' });
    await waitFor(() => expect(restore()).toBeDisabled());

    cancel();
    await waitFor(() => expect(restore()).toBeEnabled());
    expect(screen.queryByText(/Can't reach|waiting for approval|Premium is on/)).toBeNull();
    expect(screen).toHavePathname('/premium');
    expect(await reader.plan()).toBeUndefined();
  });

  test("restoring one's own purchase turns premium on, and the plan is then managed in the App Store", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const reader = await aReader('en');
    await charge(`${BUNDLE_ID}.annual`, reader.id);
    await openApp('/premium', reader.login);
    await press('button', 'Restore purchases');
    await screen.findByText('Premium is on');
    expect(await reader.plan()).toBe('annual');

    await restartApp('/premium');
    await press('button', /Change or cancel/);
    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions'));
  });

  test("restoring someone else's purchase says whose it is, and leaves it for them", async () => {
    const [buyer, borrower] = await Promise.all([aReader('en'), aReader('en')]);
    await charge(`${BUNDLE_ID}.annual`, buyer.id);
    await openApp('/premium', borrower.login);
    await press('button', 'Restore purchases');

    await screen.findByText(/This purchase belongs to another Classroom account/);
    expect([await borrower.plan(), appleAccount.unfinished.size]).toEqual([undefined, 1]);
  });
} else {
  test('the paywall says that nothing can be bought here, and where it can', async () => {
    await openApp('/premium', (await aReader('en')).login);
    await screen.findByText("Premium can't be bought here");
    expect(screen.getByText(/Buy it in the app on an iPhone or iPad/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });
}

test("Arabic has its plurals without the engine's Intl.PluralRules", async () => {
  await openApp('/premium', (await aReader('ar')).login);
  await screen.findByText('الترجمة');
  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
  const ago = [1, 2, 3, 11].map((minutes) => formatAgo(0, minutes * 60_000));
  expect(ago).toEqual(['قبل دقيقة', 'قبل دقيقتين', 'قبل 3 دقائق', 'قبل 11 دقيقة']);
});
