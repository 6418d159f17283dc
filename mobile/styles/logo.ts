/** Drawn against the direction of the outline, which makes it a hole. */
const hole = (x: number, y: number, radius: number): string => {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0Z`;
};

const OUTLINE = [
  'M86 35.6C81.5 37 77.5 38.6 74.4 40.6', // beak
  'C75.2 43.5 75.5 46.6 75.5 49.5C75.5 63.6 64.6 73.5 51 73.5', // breast
  'C38 73.5 28.5 64.5 27 51.5', // belly
  'C26 42.5 22.5 34 18.3 26.6Q17.2 24.6 19 23.3Q23.2 20.3 28.3 19.6', // tail
  'Q30.5 19.3 30.9 21.5C32 28 33.5 34 35.8 38.6Q37 41 39.7 40.4',
  'C43.5 39.5 46 37.2 48.6 34', // back
  'C51.8 30 55.6 27.5 60.6 27.5C66 27.5 70.3 30.8 72.7 35.9Z', // head
];

const LEGS = [
  'M45.2 72h2.3l-1.6 8H49.5a1.1 1.1 0 0 1 0 2.2H44.5a1.1 1.1 0 0 1 -1.08 -1.32Z',
  'M54.7 72h2.3l1.6 8H62.5a1.1 1.1 0 0 1 0 2.2H57.65a1.1 1.1 0 0 1 -1.08 -0.88Z',
];

const EYE = hole(65, 37.4, 2);

// The spots on a wren's wing, as the three dots of a reply being typed.
const SPOTS = [41.5, 51, 60.5].map(x => hole(x, 55.5, 3));

/** The logo on a square tile. `npm run icons` makes every native icon from it. */
export const LOGO = {
  size: 100,
  cornerRadius: 22,
  /** The tile's gradient, from its top left to its bottom right. */
  tileFrom: '#0d9488',
  tileTo: '#003470',
  wrenColor: '#ffffff',
  wrenPath: [...OUTLINE, ...LEGS, EYE, ...SPOTS].join(''),
} as const;
