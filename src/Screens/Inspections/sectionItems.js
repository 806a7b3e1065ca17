/** Flattens a section into FlashList items: a heading, then one item of `type` for each record. */
export const buildSectionItems = (title, type, records) => {
  const rows = records.map((record, index) => ({
    key: `${title}/${record.id}`,
    type,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  const heading = { key: title, type: 'heading', title };
  return rows.length > 0 ? [heading, ...rows] : [];
};

export const getItemKey = item => item.key;

export const getItemType = item => item.type;
