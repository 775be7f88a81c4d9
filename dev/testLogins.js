export const TEST_LOGINS = {
  admin: {
    label: 'admin',
    email: 'admin@harbor-fleet.test',
    hint: 'A fleet with a year of records',
  },
  technician: {
    label: 'technician',
    email: 'bay2@harbor-fleet.test',
    hint: 'The same fleet, with fewer rights',
  },
  partner: {
    label: 'second organization',
    email: 'desk@northside-marine.test',
    hint: 'A boatyard, to try sharing',
  },
  oneCar: {
    label: 'car owner',
    email: 'owner@home-garage.test',
    hint: 'One car, and no fleet tools',
  },
  empty: {
    label: 'empty organization',
    email: 'owner@corner-garage.test',
    hint: 'What a first day looks like',
  },
};
