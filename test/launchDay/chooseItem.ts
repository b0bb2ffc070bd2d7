import type {SeededRandom} from '../../dev/simulator/SeededRandom';

/** `items` must not be empty. */
export const chooseItem = <Item>(random: SeededRandom, items: Item[]): Item =>
  items[random.getIndex(items.length)] as Item;
