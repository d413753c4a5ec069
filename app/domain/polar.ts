// Angles are in turns, clockwise from the top. Points are relative to the circle's centre.

export function computePolarPoint(angleTurns: number, radius: number): { x: number; y: number } {
  'worklet';
  const angleRad = 2 * Math.PI * angleTurns;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function formatPolarPoint(angleTurns: number, radius: number): string {
  'worklet';
  const { x, y } = computePolarPoint(angleTurns, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of a clockwise arc. Two halves let it span a full turn. */
export function createArcPath(startTurns: number, sweepTurns: number, radius: number): string {
  'worklet';
  const arcCommand = `A${radius} ${radius} 0 0 1 `;
  const points = [0, 0.5, 1].map((fraction) =>
    formatPolarPoint(startTurns + fraction * sweepTurns, radius),
  );
  return `M${points.join(arcCommand)}`;
}

/** Returns the SVG path of a radial line. */
export function createTickPath(
  angleTurns: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return `M${formatPolarPoint(angleTurns, innerRadius)}L${formatPolarPoint(angleTurns, outerRadius)}`;
}
