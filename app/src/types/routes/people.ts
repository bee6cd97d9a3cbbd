export type PeopleRoutes = {
  NewPerson: undefined;
  Person: { userId: string };
  Campuses: undefined;
};
