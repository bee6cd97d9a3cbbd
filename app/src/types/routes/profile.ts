export type ProfileRoutes = {
  Profile: undefined;
};
