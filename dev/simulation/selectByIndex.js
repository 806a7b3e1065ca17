/** `index` wraps around, so any generated number selects one of `items`. */
export const selectByIndex = (items, index) => items[index % items.length];
