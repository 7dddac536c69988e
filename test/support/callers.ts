const FLAGS = [
  'seeAllBookings',
  'manageClients',
  'viewRevenue',
  'manageSettings',
];

const access = (role, granted) => ({
  role,
  permissions: Object.fromEntries(
    FLAGS.map(flag => [flag, granted.includes(flag)]),
  ),
});

/** The members whom the permission tests try, as their records stand. */
export const MEMBERS = {
  owner: access('owner', FLAGS),
  manager: access('manager', FLAGS),
  'manager-with-no-flag': access('manager', []),
  member: access('staff', []),
  /** Her token still says that she is a manager. */
  demoted: access('staff', []),
  ...Object.fromEntries(
    FLAGS.flatMap(flag => [
      [`only-${flag}`, access('staff', [flag])],
      [
        `all-but-${flag}`,
        access(
          'staff',
          FLAGS.filter(each => each !== flag),
        ),
      ],
    ]),
  ),
};

export const TEAM = Object.keys(MEMBERS);
export const LEADS = ['owner', 'manager', 'manager-with-no-flag'];
export const NOBODY = [];

export const holdersOf = (...flags) =>
  TEAM.filter(name => flags.every(flag => MEMBERS[name].permissions[flag]));
