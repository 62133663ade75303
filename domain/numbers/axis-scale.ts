export type AxisScale = { step: number; sectionsAboveZero: number; sectionsBelowZero: number };

const ROUND_MULTIPLIERS = [1, 2, 2.5, 5];
const TARGET_SECTION_COUNT = 4;
const EMPTY_SCALE: AxisScale = { step: 500, sectionsAboveZero: 2, sectionsBelowZero: 0 };

/** Returns a scale with round steps that covers `values` and zero. */
export function calculateAxisScale(values: number[]): AxisScale {
  const maximum = Math.max(0, ...values);
  const minimum = Math.min(0, ...values);
  if (maximum === minimum) return EMPTY_SCALE;

  const minimumStep = Math.max(1, (maximum - minimum) / TARGET_SECTION_COUNT);
  const powerOfTen = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * powerOfTen >= minimumStep);
  const step = (multiplier ?? 10) * powerOfTen;

  return {
    step,
    sectionsAboveZero: Math.max(1, Math.ceil(maximum / step)),
    sectionsBelowZero: Math.ceil(Math.abs(minimum) / step),
  };
}

/** Returns the value of every grid line, from the top down. */
export function listAxisValues({
  step,
  sectionsAboveZero,
  sectionsBelowZero,
}: AxisScale): number[] {
  const lineCount = sectionsAboveZero + sectionsBelowZero + 1;
  return Array.from({ length: lineCount }, (_, index) => (sectionsAboveZero - index) * step);
}
