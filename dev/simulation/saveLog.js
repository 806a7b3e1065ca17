/**
 * Everything that was shown as saved, which the invariants compare with the site.
 *
 * An entry has a `kind` (workOrder, edit, comment, photo or inspection), the `username` who saved
 * it and the `recordId` of its work order or inspection. A withdrawn entry is one that its user
 * deleted on purpose, so the site may or may not have received it.
 */
export const createSaveLog = () => {
  const entries = [];
  return {
    add: entry => {
      entries.push({ ...entry, isWithdrawn: false });
    },
    withdraw: criteria => {
      const isMatch = entry =>
        Object.entries(criteria).every(([key, value]) => entry[key] === value);
      for (const entry of entries.filter(isMatch)) {
        entry.isWithdrawn = true;
      }
    },
    list: kind => entries.filter(entry => entry.kind === kind),
  };
};
