import { memo } from 'react';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const BLOCK_WIDTH = 104;
const BLOCK_HEIGHT = 80;
const ROTATION_DEGREES = -14;
const LANE_WIDTH = 5;
const ROAD_WIDTH = 14;
const ROAD_INTERVAL = 3;
const CANAL_INTERVAL = 9;
const ROAD_NAMES = ['利济路', '富民路', '珍贝路', '阿祥路', '吴兴大道'];

type Cell = { column: number; row: number };

function getRemainder(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** A repeatable value from 0 to 1, so that a block looks the same on every render. */
function getNoise({ column, row }: Cell, salt: number): number {
  return getRemainder(Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5453, 1);
}

function getPalette({ colors, hues, isDark }: Theme) {
  return {
    road: isDark ? colors.border : colors.surface,
    land: isDark ? colors.surface : colors.surfaceRaised,
    building: isDark ? colors.surfaceRaised : colors.border,
    label: colors.textMuted,
    park: hues.green,
    water: hues.blue,
  };
}

function Block({ cell }: { cell: Cell }) {
  const palette = getPalette(useTheme());
  const left = getRemainder(cell.column, ROAD_INTERVAL) === 0 ? ROAD_WIDTH : LANE_WIDTH;
  const top = getRemainder(cell.row, ROAD_INTERVAL) === 0 ? ROAD_WIDTH : LANE_WIDTH;
  const width = BLOCK_WIDTH - left;
  const height = BLOCK_HEIGHT - top;
  const isCanal = getRemainder(cell.row, CANAL_INTERVAL) === 2;
  const isPark = !isCanal && getNoise(cell, 0) < 0.13;

  function renderLot(index: number) {
    const x = 6 + (index % 3) * ((width - 8) / 3);
    const y = 6 + Math.floor(index / 3) * ((height - 8) / 2);
    const noise = getNoise(cell, index + 1);
    if (isPark) {
      const tree = { cx: x + 6 + noise * 14, cy: y + 22 - noise * 14, r: 4 + noise * 3 };
      return <Circle key={index} {...tree} fill={palette.park.foreground} opacity={0.18} />;
    }
    const building = { x, y, width: (width - 8) / 3 - 4, height: 12 + noise * 14, rx: 2 };
    return noise < 0.15 ? null : <Rect key={index} {...building} fill={palette.building} />;
  }

  return (
    <G
      transform={`translate(${cell.column * BLOCK_WIDTH + left} ${cell.row * BLOCK_HEIGHT + top})`}
    >
      <Rect
        width={width}
        height={height}
        rx={4}
        fill={isPark ? palette.park.background : palette.land}
      />
      {isCanal ? (
        <Rect y={22} width={width} height={30} fill={palette.water.foreground} opacity={0.22} />
      ) : (
        [0, 1, 2, 3, 4, 5].map(renderLot)
      )}
    </G>
  );
}

function RoadName({ cell }: { cell: Cell }) {
  const palette = getPalette(useTheme());
  const isLabelled =
    getRemainder(cell.row, ROAD_INTERVAL) === 0 && getRemainder(cell.column, ROAD_INTERVAL) === 1;
  if (!isLabelled) return null;
  return (
    <Text
      x={cell.column * BLOCK_WIDTH + 24}
      y={cell.row * BLOCK_HEIGHT + 11}
      fill={palette.label}
      fontFamily="sans-serif"
      fontSize={10}
      letterSpacing={3}
    >
      {ROAD_NAMES[getRemainder(cell.row / ROAD_INTERVAL, ROAD_NAMES.length)]}
    </Text>
  );
}

type StreetGridProps = { centerX: number; centerY: number; width: number; height: number };

/** Lists the cells of the rotated grid that can intersect the viewport. */
function listVisibleCells({ centerX, centerY, width, height }: StreetGridProps): Cell[] {
  const angle = (-ROTATION_DEGREES * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const gridX = centerX * cosine - centerY * sine;
  const gridY = centerX * sine + centerY * cosine;
  const halfWidth = (width * cosine + height * sine) / 2;
  const halfHeight = (width * sine + height * cosine) / 2;
  const cells: Cell[] = [];
  for (let y = gridY - halfHeight; y < gridY + halfHeight + BLOCK_HEIGHT; y += BLOCK_HEIGHT) {
    for (let x = gridX - halfWidth; x < gridX + halfWidth + BLOCK_WIDTH; x += BLOCK_WIDTH) {
      cells.push({ column: Math.floor(x / BLOCK_WIDTH), row: Math.floor(y / BLOCK_HEIGHT) });
    }
  }
  return cells;
}

/** An endless imaginary town, drawn around a centre that is given in map pixels. */
export const StreetGrid = memo(function StreetGrid(props: StreetGridProps) {
  const { centerX, centerY, width, height } = props;
  const palette = getPalette(useTheme());
  const translation = `translate(${width / 2 - centerX} ${height / 2 - centerY})`;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={palette.road} />
      <G transform={`${translation} rotate(${ROTATION_DEGREES})`}>
        {listVisibleCells(props).map((cell) => (
          <G key={`${cell.column},${cell.row}`}>
            <Block cell={cell} />
            <RoadName cell={cell} />
          </G>
        ))}
      </G>
    </Svg>
  );
});
