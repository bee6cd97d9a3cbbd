export type ProfileRoutes = {
  Profile: undefined;
  ChangePassword: undefined;
};
