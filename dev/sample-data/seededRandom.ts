const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** The MINSTD generator. `seed` is a positive integer, and equal seeds give equal sequences. */
export function createSeededRandom(seed: number) {
  let state = seed;
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  /** `min` is inclusive and `max` is exclusive. */
  const getNumber = (min: number, max: number) => min + getFraction() * (max - min);
  const getInteger = (min: number, max: number) => Math.floor(getNumber(min, max));
  const getHex = (digitCount: number) =>
    getInteger(0, 16 ** digitCount)
      .toString(16)
      .padStart(digitCount, '0');
  return {
    getNumber,
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickElement<Element>(elements: readonly Element[]): Element {
      const element = elements[getInteger(0, elements.length)];
      if (element === undefined) throw new Error('elements must not be empty');
      return element;
    },
    createUuid: () =>
      `${getHex(4)}${getHex(4)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(6)}${getHex(6)}`,
  };
}
