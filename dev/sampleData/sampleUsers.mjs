export const SAMPLE_USER_NAMES = {
  maya: 'Maya Chen',
  ben: 'Ben Okafor',
  lena: 'Lena Fischer',
  omar: 'Omar Haddad',
  priya: 'Priya Nair',
  tomas: 'Tomás Rivera',
  hannah: 'Hannah Weiss',
  kenji: 'Kenji Watanabe',
  sofia: 'Sofia Rossi',
  daniel: 'Daniel Kim',
  amara: 'Amara Diallo',
  jack: "Jack O'Connell",
  zoe: 'Zoë Laurent',
  ravi: 'Ravi Menon',
  grace: 'Grace Mwangi',
  lukas: 'Lukas Novak',
  mei: 'Mei Lin',
  sam: 'Sam Whitaker',
  ingrid: 'Ingrid Sørensen',
  carlos: 'Carlos Mendes',
  fatima: 'Fatima Rahman',
  theo: 'Theo Papadakis',
  ellie: 'Ellie Brooks',
  marcus: 'Marcus Reid',
  dani: 'Daniel Reyes',
  doris: 'Doris Adler',
  yusuf: 'Yusuf Demir',
  clara: 'Clara Jensen',
  hugo: 'Hugo Martins',
  anika: 'Anika Shah',
  felix: 'Felix Baumann',
  rosa: 'Rosa Delgado',
  owen: 'Owen Pritchard',
  nadia: 'Nadia Petrova',
  tariq: 'Tariq Mansour',
  wendy: 'Wendy Tan',
  noor: 'Noor Aziz',
};

/** The users that the preview's panel signs in with one click. */
export const SAMPLE_LOGINS = [
  { userKey: 'maya', description: 'Runs Dink Dynasty and plays in four more groups' },
  { userKey: 'ben', description: 'Plays with Maya and runs Sunday Doubles' },
  { userKey: 'priya', description: 'Runs Northside Shuttlers, where Maya has asked to join' },
  { userKey: 'noor', description: 'Waiting to join Dink Dynasty' },
];

export function getSampleEmail(userKey) {
  return `${userKey}@example.com`;
}
