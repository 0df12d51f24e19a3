// A signature is SVG path data with absolute M and L commands only.

const NUMBER_PATTERN = /[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/gi;

const formatPoint = ({ x, y }) =>
  [x, y].map(coordinate => Math.round(coordinate * 10) / 10).join(' ');

const formatStroke = points => {
  // A dot needs a line of zero length, because a lone M command draws nothing.
  const linePoints = points.length === 1 ? [points[0], points[0]] : points;
  return `M${linePoints.map(formatPoint).join(' L')}`;
};

const listPoints = svgPath => {
  const coordinates = (svgPath.match(NUMBER_PATTERN) ?? []).map(Number);
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
};

/** @param {{ x: number, y: number }[][]} strokes */
export const buildSignaturePath = strokes =>
  strokes
    .filter(points => points.length > 0)
    .map(formatStroke)
    .join(' ');

export const countDistinctPoints = svgPath =>
  new Set(listPoints(svgPath).map(formatPoint)).size;

export const getPathBounds = svgPath => {
  const points = listPoints(svgPath);
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return {
    left,
    top,
    width: Math.max(...xValues) - left,
    height: Math.max(...yValues) - top,
  };
};
