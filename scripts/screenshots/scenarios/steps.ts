import type { TFunction } from 'i18next';
import type { ScoreLineKind } from '../../../src/domain/scoreLine';
import type { AppDriver } from '../AppDriver';
import { ANY } from '../createNamePattern';
import { getFieldName, getGameRowName } from './names';

/** Opens the Settings row whose name starts with `title`. */
export async function openSetting(app: AppDriver, t: TFunction, title: string): Promise<void> {
  await app.tapControl(t('tabs.settings'), 'tab');
  await app.tapControl(title + ANY);
}

export async function openNewestGame(app: AppDriver, t: TFunction): Promise<void> {
  await app.tapControl(t('tabs.history'), 'tab');
  await app.tapControl(getGameRowName(t));
}

export async function openLeaderboard(app: AppDriver, t: TFunction): Promise<void> {
  await app.tapControl(t('tabs.players'), 'tab');
  await app.tapControl(t('players.leaderboardView'), 'radio');
}

export async function typeDigits(app: AppDriver, value: number): Promise<void> {
  await app.tapButtons(...Array.from(String(value)));
}

/** Returns the steps that fill one team's column in Hand Entry. */
export function createTeamSteps(app: AppDriver, t: TFunction, team: string) {
  function selectOption(kind: ScoreLineKind, option: string): Promise<void> {
    return app.tapControl(t('handEntry.option', { label: getFieldName(t, team, kind), option }), 'radio');
  }

  return {
    selectOption,
    goOut: () => selectOption('goingOut', t('handEntry.wentOut.out')),
    async increaseCount(kind: ScoreLineKind, tapCount = 1): Promise<void> {
      const buttonName = t('controls.increase', { label: getFieldName(t, team, kind) });
      await app.tapButtons(...Array<string>(tapCount).fill(buttonName));
    },
    async enterPoints(kind: ScoreLineKind, points: number): Promise<void> {
      await app.tapControl(getFieldName(t, team, kind));
      await typeDigits(app, points);
    },
    openCardCounter: (kind: ScoreLineKind) =>
      app.tapControl(t('handEntry.countCards', { label: getFieldName(t, team, kind) })),
  };
}
