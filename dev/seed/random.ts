import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export type Random = {
  getFloat: (min: number, max: number) => number
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number
  getBoolean: (probability: number) => boolean
  pickItem: <Item>(items: readonly Item[]) => Item
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed)
  return {
    getFloat: (min, max) => min + uniformFloat64(generator) * (max - min),
    getInteger: (min, max) => uniformInt(generator, min, max),
    getBoolean: probability => uniformFloat64(generator) < probability,
    pickItem: items => {
      const item = items[uniformInt(generator, 0, items.length - 1)]
      if (item === undefined) throw new Error('items must not be empty')
      return item
    }
  }
}
