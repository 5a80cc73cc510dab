import type { ParseKeys } from 'i18next';
import type { StoreScriptName } from '../../../dev/createFakePurchaseService';
import { ANY } from '../createNamePattern';
import type { Scenario } from '../Scenario';
import { openSetting } from './steps';

interface PurchaseState {
  name: string;
  purchase: StoreScriptName;
  /** Omitted for a state that the screen opens in. */
  action?: 'buy' | 'restore';
  expectedTextKey: ParseKeys;
}

const PURCHASE_STATES = [
  { name: 'pro-loading-price', purchase: 'slowPrice', expectedTextKey: 'pro.loadingPrice' },
  { name: 'pro-unavailable', purchase: 'unavailable', expectedTextKey: 'pro.outcomes.unavailable' },
  { name: 'pro-buying', purchase: 'neverResolving', action: 'buy', expectedTextKey: 'pro.buying' },
  { name: 'pro-pending', purchase: 'pending', action: 'buy', expectedTextKey: 'pro.outcomes.pending' },
  { name: 'pro-cancelled', purchase: 'cancelled', action: 'buy', expectedTextKey: 'pro.outcomes.cancelled' },
  { name: 'pro-refused', purchase: 'refused', action: 'buy', expectedTextKey: 'pro.outcomes.refused' },
  { name: 'pro-restoring', purchase: 'neverResolving', action: 'restore', expectedTextKey: 'pro.restore' },
  {
    name: 'pro-nothing-to-restore',
    purchase: 'purchased',
    action: 'restore',
    expectedTextKey: 'pro.outcomes.nothingToRestore',
  },
] as const satisfies PurchaseState[];

function createPurchaseScenario(state: (typeof PURCHASE_STATES)[number]): Scenario {
  return {
    name: state.name,
    options: { data: 'empty', purchase: state.purchase },
    async run(app, t) {
      await openSetting(app, t, t('pro.title'));
      await app.waitForText(t('pro.tagline'));
      if ('action' in state)
        await app.tapControl(
          state.action === 'buy' ? t('pro.buyForPrice', { price: ANY }) : t('pro.restore'),
        );
      await app.captureScreen(state.name, t(state.expectedTextKey, { message: ANY }));
    },
  };
}

export const PRO_SCENARIOS: Scenario[] = [
  ...PURCHASE_STATES.map(createPurchaseScenario),
  {
    name: 'pro-unlocked',
    options: { data: 'empty' },
    async run(app, t) {
      await openSetting(app, t, t('pro.title'));
      await app.tapControl(t('pro.buyForPrice', { price: ANY }));
      await app.tapControl(ANY + t('pro.unlocked'));
      await app.captureScreen('pro-unlocked', t('common.done'));
    },
  },
  {
    name: 'pro-not-stored',
    options: { fault: 'writeFails' },
    async run(app, t) {
      await openSetting(app, t, t('pro.title'));
      await app.tapControl(t('pro.buyForPrice', { price: ANY }));
      await app.captureScreen('pro-not-stored', t('pro.outcomes.notStored'));
    },
  },
  {
    name: 'pro-house-rules',
    options: { data: 'players', pro: '1' },
    coverage: 'narrow',
    async run(app, t) {
      await openSetting(app, t, t('houseRules.title'));
      await app.fillText(ANY + t('rules.target') + ANY, '7500');
      await app.captureScreen('house-rules-changed', t('houseRules.save'));
      await app.fillText(ANY + t('rules.naturalCanasta') + ANY, '503');
      await app.tapControl(t('houseRules.save'));
      await app.captureScreen(
        'house-rules-error',
        t('houseRules.rangeError', { min: 0, max: 10_000, step: 5 }),
      );
      await app.captureScreenEnd('house-rules-end');
    },
  },
];
