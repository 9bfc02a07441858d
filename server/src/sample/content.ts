import type { Point, Priority, Role, TicketStatus } from '@workforce/domain';

export interface SampleIsp {
  name: string;
  domain: string;
  accountPrefix: string;
  /** The first digits of its staff's mobile numbers. */
  phonePrefix: string;
  office: Point;
  teams: [string, string];
  staff: Record<Role, string>;
  /** Name and address. */
  customers: Array<[string, string]>;
}

/** Every name and number is made up. */
export const SAMPLE_ISPS: SampleIsp[] = [
  {
    name: 'Padma Net',
    domain: 'padma.example',
    accountPrefix: 'PN',
    phonePrefix: '0170000010',
    office: { lat: 23.7465, lng: 90.376 },
    teams: ['Dhanmondi', 'Mohammadpur'],
    staff: {
      owner: 'Farida Rahman',
      manager: 'Imran Hossain',
      support: 'Nusrat Jahan',
      technician: 'Sajid Karim',
      contractor: 'Babul Mia',
      field: 'Tania Akter',
    },
    customers: [
      ['Anwara Begum', 'House 14, Road 7, Dhanmondi'],
      ['Lakeview Pharmacy', 'Shop 3, Road 8/A, Dhanmondi'],
      ['Mahbub Alam', 'Flat 5B, House 62, Road 11, Dhanmondi'],
      ['রহিম উদ্দিন', '২২/১ জিগাতলা, ঢাকা'],
      ['Green Leaf Coaching Centre', '2nd floor, 41 Satmasjid Road'],
      ['Shirin Sultana', 'House 9, Block C, Lalmatia'],
      ['Tanvir Ahmed', 'Flat 3A, 18 Tajmahal Road, Mohammadpur'],
      ['Moon Tailors', 'Town Hall Market, Mohammadpur'],
      ['Kamrul Hasan', 'House 27, Road 4, Shankar'],
      ['Rokeya Khatun', 'Behind the water tank, Rayer Bazar'],
      ['Bismillah Store', 'Lane beside the mosque, West Dhanmondi'],
      ['Arif Chowdhury', 'Blue gate, end of Road 15, Dhanmondi'],
    ],
  },
  {
    name: 'Karnaphuli Broadband',
    domain: 'karnaphuli.example',
    accountPrefix: 'KB',
    phonePrefix: '0180000020',
    office: { lat: 22.3591, lng: 91.8215 },
    teams: ['Nasirabad', 'Agrabad'],
    staff: {
      owner: 'Mizanur Siddique',
      manager: 'Sharmin Barua',
      support: 'Rupa Das',
      technician: 'Jahid Islam',
      contractor: 'Nurul Amin',
      field: 'Liton Dey',
    },
    customers: [
      ['Selina Parvin', 'House 3, Road 2, Nasirabad Housing'],
      ['Harbour Dental Care', '4th floor, 118 O. R. Nizam Road'],
      ['Pradip Sen', 'Flat 2C, 7 Mehedibag Road'],
      ['নাসিমা আক্তার', '৯ পাঁচলাইশ, চট্টগ্রাম'],
      ['Hillside Guest House', '31 Zakir Hossain Road, Khulshi'],
      ['Faisal Mahmud', 'House 52, Road 1, Sugandha'],
      ['Lucky Akhter', 'Flat 6A, 12 CDA Avenue'],
      ['Port City Printers', '66 Sheikh Mujib Road, Agrabad'],
      ['Osman Gani', 'House 20, Lane 5, Halishahar'],
      ['Monowara Hoque', 'Past the rail crossing, Sholashahar'],
      ['Sagar Tea Stall', 'Opposite the school, Dampara'],
      ['Rafiq Talukder', 'Top of the hill path, Lalkhan Bazar'],
    ],
  },
];

export const SAMPLE_CHECKLIST = [
  'Check the optical power at the ONU',
  'Inspect the drop cable and connectors',
  'Run a speed test with the customer',
];

export interface SampleTicket {
  subject: string;
  description: string;
  priority: Priority;
  assignee: Role | null;
  ageHours: number;
  /** The moves that it has been through, and a note written after them. */
  moves?: TicketStatus[];
  note?: string;
}

/** The nth ticket belongs to the nth customer. */
export const SAMPLE_TICKETS: SampleTicket[] = [
  {
    subject: 'No internet since morning',
    description: 'The LOS light on the ONU is red. Restarting did not help.',
    priority: 'urgent',
    assignee: 'technician',
    ageHours: 2,
  },
  {
    subject: 'Card machine drops off the Wi-Fi',
    description: 'Happens several times a day, mostly at the back counter.',
    priority: 'high',
    assignee: 'technician',
    ageHours: 20,
    moves: ['in_progress'],
    note: 'Channel 6 is crowded. Moved the router to channel 11 and will check again on site.',
  },
  {
    subject: 'Slow in the evenings',
    description: 'Gets 4 Mbps after 8 pm on a 20 Mbps package.',
    priority: 'normal',
    assignee: 'technician',
    ageHours: 30,
  },
  {
    subject: 'Move the router to another room',
    description: 'Needs about 12 m of new patch cord.',
    priority: 'low',
    assignee: 'technician',
    ageHours: 75,
    moves: ['in_progress', 'on_hold'],
    note: 'The customer is away until next week.',
  },
  {
    subject: 'Fibre cut by road works',
    description: 'The drop cable is down at the corner pole.',
    priority: 'urgent',
    assignee: 'contractor',
    ageHours: 5,
    moves: ['in_progress'],
  },
  {
    subject: 'Change the Wi-Fi password',
    description: 'Neighbours are using the connection.',
    priority: 'normal',
    assignee: 'support',
    ageHours: 52,
    moves: ['in_progress', 'resolved'],
    note: 'Changed it over the phone. Both phones and the TV reconnected.',
  },
  {
    subject: 'Collect the unpaid bill',
    description: 'Two months are due. At home after 5 pm.',
    priority: 'normal',
    assignee: 'field',
    ageHours: 26,
  },
  {
    subject: 'Upgrade to 40 Mbps',
    description: 'Asks whether the present router can carry it.',
    priority: 'low',
    assignee: null,
    ageHours: 8,
  },
];
