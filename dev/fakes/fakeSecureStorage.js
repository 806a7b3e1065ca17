export const createFakeSecureStorage = () => {
  let sessionJson = null;

  return {
    getSession: async () => JSON.parse(sessionJson),
    setSession: async session => {
      sessionJson = JSON.stringify(session);
    },
    deleteSession: async () => {
      sessionJson = null;
    },
  };
};
