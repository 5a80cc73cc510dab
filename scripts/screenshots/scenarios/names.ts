import type { TFunction } from 'i18next';
import type { ScoreLineKind } from '../../../src/domain/scoreLine';
import { ANY } from '../createNamePattern';

// Each function returns an accessible name that the app composes from several texts.

export function getFieldName(t: TFunction, team: string, kind: ScoreLineKind): string {
  return t('controls.teamField', { team, field: t(`scoreLines.${kind}`) });
}

export function getHandRowName(t: TFunction, number: number): string {
  return t('scoreboard.handSummary', {
    number,
    firstTeam: ANY,
    firstScore: ANY,
    secondTeam: ANY,
    secondScore: ANY,
  });
}

export function getGameRowName(t: TFunction, winner = ANY): string {
  return ANY + t('result.winnerIs', { team: winner }) + ANY;
}

export function getGroupButtonName(t: TFunction): string {
  return t('common.switchGroup', { name: ANY });
}

export function getScorecardName(t: TFunction, hasWatermark: boolean): string {
  return t(hasWatermark ? 'sharePreview.watermarkedImageLabel' : 'sharePreview.imageLabel', { summary: ANY });
}
