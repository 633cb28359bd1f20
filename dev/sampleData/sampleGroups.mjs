// Users are keys of SAMPLE_USER_NAMES.

/** `memberBatches` join a month apart, in order. `requesters` are still waiting for approval. */
export const SAMPLE_GROUPS = {
  dinkDynasty: {
    details: {
      name: 'Dink Dynasty',
      sport: 'pickleball',
      description: 'Friendly doubles, levels 3.0 to 4.0. Weeknights at Riverside, Saturdays indoors.',
    },
    admin: 'maya',
    memberBatches: [
      ['ben', 'lena', 'omar', 'priya', 'tomas', 'hannah', 'kenji', 'sofia'],
      ['daniel', 'amara', 'jack', 'zoe', 'ravi', 'grace', 'lukas', 'mei'],
      ['sam', 'ingrid', 'carlos', 'fatima', 'theo', 'ellie', 'marcus'],
      [
        'dani',
        'doris',
        'yusuf',
        'clara',
        'hugo',
        'anika',
        'felix',
        'rosa',
        'owen',
        'nadia',
        'tariq',
        'wendy',
      ],
    ],
    requesters: ['noor'],
    venues: {
      riverside: {
        name: 'Riverside Courts',
        address: '18 Mill Lane',
        notes: 'Courts 3 and 4. Lights go off at 10.',
      },
      oakPark: {
        name: 'Oak Park Rec Center',
        address: '400 Oak Park Avenue',
        notes: 'Indoor. Non-marking shoes only.',
      },
    },
  },
  tuesdaySmash: {
    details: {
      name: 'Tuesday Smash',
      sport: 'squash',
      description: 'Round robin after work, then a drink upstairs.',
    },
    admin: 'lena',
    memberBatches: [['maya', 'omar', 'kenji', 'jack', 'ingrid']],
    requesters: [],
    venues: {
      harbourClub: {
        name: 'Harbour Club',
        address: '2 Quay Street',
        notes: 'Sign in at reception. Glass courts 1 and 2.',
      },
    },
  },
  sundayDoubles: {
    details: {
      name: 'Sunday Doubles',
      sport: 'tennis',
      description: 'Mixed doubles. We swap partners every set.',
    },
    admin: 'ben',
    memberBatches: [
      ['maya', 'priya', 'sofia', 'daniel', 'grace', 'theo'],
      ['hannah', 'carlos', 'ellie', 'marcus'],
    ],
    requesters: [],
    venues: {
      victoriaPark: {
        name: 'Victoria Park Tennis',
        address: '75 Grove Road',
        notes: 'Clay court 2, behind the café.',
      },
    },
  },
  elmParkAces: {
    details: {
      name: 'Elm Park Aces',
      sport: 'tennis',
      description: 'Singles at lunch, doubles at the weekend.',
    },
    admin: 'sofia',
    memberBatches: [['maya', 'omar', 'hugo', 'clara', 'owen']],
    requesters: [],
    venues: {
      elmPark: { name: 'Elm Park', address: '2 Elm Road', notes: 'Court 1, next to the gate.' },
    },
  },
  northsideShuttlers: {
    details: {
      name: 'Northside Shuttlers',
      sport: 'badminton',
      description: 'Friday club night. All levels welcome.',
    },
    admin: 'priya',
    memberBatches: [['ravi', 'mei', 'daniel', 'fatima', 'lukas', 'amara', 'sam', 'zoe']],
    requesters: ['maya'],
    venues: {
      northsideHall: {
        name: 'Northside Sports Hall',
        address: '120 College Road',
        notes: 'Use the side entrance after 7.',
      },
    },
  },
  spinDoctors: {
    details: { name: 'Spin Doctors', sport: 'tableTennis', description: 'Winner stays on. First to 11.' },
    admin: 'kenji',
    memberBatches: [['maya', 'mei', 'lukas', 'sam', 'fatima', 'carlos']],
    requesters: [],
    venues: {
      oldLibrary: {
        name: 'The Old Library',
        address: '9 Chapel Street',
        notes: 'Two tables in the basement.',
      },
    },
  },
};
