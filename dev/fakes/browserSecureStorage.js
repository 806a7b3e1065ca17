const STORAGE_KEY = 'session';

export default {
  getSession: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  setSession: async session =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(STORAGE_KEY),
};
