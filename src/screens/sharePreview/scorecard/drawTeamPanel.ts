import { Skia } from '@shopify/react-native-skia';
import { TEAM_INDEXES, type TeamIndex } from '../../../domain/pair';
import { TEAM_SUITS } from '../../../ui/cards/suits';
import { CARD_COLORS, getTeamColors, LIGHT_COLORS } from '../../../ui/theme/colors';
import { drawFittedText } from './drawFittedText';
import { drawSuit, drawTrophy } from './drawIcons';
import type { Bounds, DrawingContext } from './DrawingContext';
import { createFillPaint } from './paints';
import type { Scorecard } from './Scorecard';

const CORNER_RADIUS = 54;
const PADDING = { horizontal: 46, vertical: 20 };
const GAP = 28;
const MAX_TOTAL_WIDTH = 340;
const TROPHY_SIZE = 64;
const SUIT_SIZE = 36;
const NAME_INDENT = SUIT_SIZE + 10;
const NAME_BOUNDS = { top: 14, height: 58 };
const PLAYERS_BOUNDS = { top: 68, height: 64 };

function drawTeamRow(context: DrawingContext, scorecard: Scorecard, teamIndex: TeamIndex, row: Bounds): void {
  const { name, players, total } = scorecard.teams[teamIndex];
  const { accent } = getTeamColors(LIGHT_COLORS, teamIndex);
  const isWinner = teamIndex === scorecard.winnerTeamIndex;

  const totalWidth = drawFittedText(
    context,
    total,
    { ...row, x: row.x + row.width - MAX_TOTAL_WIDTH, width: MAX_TOTAL_WIDTH },
    {
      fontFamily: 'Besley-Bold',
      fontSize: 72,
      color: isWinner ? LIGHT_COLORS.text : LIGHT_COLORS.textMuted,
      align: 'right',
    },
  );
  const width = row.width - totalWidth - GAP - (isWinner ? TROPHY_SIZE + GAP : 0);
  if (isWinner) {
    drawTrophy(
      context,
      { left: row.x + width + GAP, centerY: row.y + row.height / 2, size: TROPHY_SIZE },
      accent,
    );
  }

  const nameTop = row.y + NAME_BOUNDS.top;
  const suitLayout = { left: row.x, centerY: nameTop + NAME_BOUNDS.height / 2, size: SUIT_SIZE };
  drawSuit(context, TEAM_SUITS[teamIndex], suitLayout, accent);
  drawFittedText(
    context,
    name,
    { x: row.x + NAME_INDENT, y: nameTop, width: width - NAME_INDENT, height: NAME_BOUNDS.height },
    { fontFamily: 'Figtree-Bold', fontSize: 48, color: accent, align: 'left' },
  );
  drawFittedText(
    context,
    players,
    { x: row.x, y: row.y + PLAYERS_BOUNDS.top, width, height: PLAYERS_BOUNDS.height },
    { fontFamily: 'Figtree-Medium', fontSize: 42, color: LIGHT_COLORS.textMuted, align: 'left' },
  );
}

/** Draws each team's name, players and total on a playing card's face. */
export function drawTeamPanel(context: DrawingContext, scorecard: Scorecard, bounds: Bounds): void {
  const { x, y, width, height } = bounds;
  const outline = Skia.RRectXY(Skia.XYWHRect(x, y, width, height), CORNER_RADIUS, CORNER_RADIUS);
  context.canvas.drawRRect(outline, createFillPaint(context, CARD_COLORS.face));

  const rowHeight = height / 2 - PADDING.vertical;
  for (const teamIndex of TEAM_INDEXES) {
    drawTeamRow(context, scorecard, teamIndex, {
      x: x + PADDING.horizontal,
      y: y + PADDING.vertical + teamIndex * rowHeight,
      width: width - 2 * PADDING.horizontal,
      height: rowHeight,
    });
  }
}
