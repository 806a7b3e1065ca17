/** Returns `items` below a heading, or no heading if there are none. */
export const prependHeading = (title, items) =>
  items.length > 0 ? [{ key: title, type: 'heading', title }, ...items] : [];

/** Flattens a section into FlashList items: a heading, then one item of `type` for each record. */
export const buildSectionItems = (title, type, records) => {
  const rows = records.map((record, index) => ({
    key: `${title}/${record.id}`,
    type,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return prependHeading(title, rows);
};

export const getItemKey = item => item.key;

export const getItemType = item => item.type;
